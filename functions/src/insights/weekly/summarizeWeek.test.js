import { summarizeWeek } from './summarizeWeek.js';
import { addDays, listDates } from '../../domain/dates.js';

const WEEK_START = '2027-01-11';
const USUAL_DAY = { mood: 3, energy: 3, sleepMinutes: 413, steps: 8000, hrvMs: 50 };

/** Returns a week of identical days for each of `days`. The last starts on WEEK_START. */
function buildWeeks(...days) {
  return listDates(addDays(WEEK_START, 7 - 7 * days.length), addDays(WEEK_START, 6)).map(
    (date, index) => ({ date, factors: {}, tags: {}, ...days[Math.floor(index / 7)] }),
  );
}

function summarizeRecords(records, week) {
  return summarizeWeek({ weekStart: WEEK_START, records, items: [], goals: [], ...week });
}

describe('summarizeWeek', () => {
  it('says so when fewer than 3 days are logged', () => {
    expect(summarizeRecords(buildWeeks(USUAL_DAY).slice(0, 2))).toEqual({
      loggedDayCount: 2,
      headline: 'Fewer than 3 days logged',
      items: [],
    });
  });

  it('leads with the largest change and its figures', () => {
    const records = buildWeeks(USUAL_DAY, { ...USUAL_DAY, sleepMinutes: 444, steps: 8100 });

    expect(summarizeRecords(records).items[0]).toEqual({
      subject: 'sleepMinutes',
      text: 'Slept 7\u00a0h\u00a024\u00a0min a night',
      detail: 'Up from 6\u00a0h\u00a053\u00a0min',
      changeText: '+31\u00a0min',
      isImprovement: true,
    });
  });

  it('keeps to three observations in a steady week', () => {
    expect(summarizeRecords(buildWeeks(USUAL_DAY, USUAL_DAY)).items).toHaveLength(3);
  });

  it('keeps to five observations when everything changes', () => {
    const changedDay = {
      mood: 5,
      energy: 1,
      sleepMinutes: 300,
      steps: 900,
      hrvMs: 30,
      tags: { illness: true },
    };

    expect(summarizeRecords(buildWeeks(USUAL_DAY, changedDay)).items).toHaveLength(5);
  });

  it('does not pad a week that has one figure', () => {
    expect(summarizeRecords(buildWeeks({ steps: 8420 })).items).toMatchObject([
      { text: '8,420 steps a day', detail: 'No figure for the week before' },
    ]);
  });

  it('does not compare HRV across methods', () => {
    const records = buildWeeks({ hrvMs: 40, hrvMethod: 'sdnn' }, { hrvMs: 65, hrvMethod: 'rmssd' });

    expect(summarizeRecords(records).items[0].changeText).toBeUndefined();
  });

  it('compares the days on which a goal was met', () => {
    const goal = {
      title: 'Stretch',
      startDate: '2026-12-01',
      metDates: listDates('2027-01-10', '2027-01-15'),
    };

    const { items } = summarizeRecords(buildWeeks(USUAL_DAY, USUAL_DAY), { goals: [goal] });

    expect(items[0]).toMatchObject({ text: 'Stretch: met on 5 days', detail: 'Up from 1 day' });
  });

  it('counts a record back to the last week that was as good', () => {
    const records = buildWeeks(...[2, 4, 3, 3, 2, 3, 4].map((energy) => ({ energy })));

    expect(summarizeRecords(records).headline).toBe('Your best energy in 5 weeks');
  });
});
