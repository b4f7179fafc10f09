import fc from 'fast-check';
import { computeStreaks } from './computeStreaks.js';
import { addDays, listDates } from './dates.js';
import { getLocalDate } from './timeZones.js';

function computeDailyStreaks(metDates, today) {
  return computeStreaks({ frequency: 'daily', metDates, today });
}

describe('computeStreaks for a daily goal', () => {
  it('keeps the streak while today is not met', () => {
    expect(computeDailyStreaks(['2027-01-06', '2027-01-07'], '2027-01-08').currentStreak).toBe(2);
  });

  it('resets currentStreak and keeps bestStreak after a missed date', () => {
    const streaks = computeDailyStreaks(['2027-01-05', '2027-01-06'], '2027-01-08');

    expect(streaks).toEqual({ currentStreak: 0, bestStreak: 2 });
  });

  it('counts across a 23-hour day', () => {
    const metDates = ['2027-03-27', '2027-03-28', '2027-03-29'];

    expect(computeDailyStreaks(metDates, '2027-03-29').currentStreak).toBe(3);
  });

  it.each([
    ['2027-06-04', 4],
    ['2027-06-05', 5],
  ])('counts 1 June to %s as %i after a flight to Los Angeles', (lastMetDate, expectedStreak) => {
    const today = getLocalDate('2027-06-06T00:00:00Z', 'America/Los_Angeles');

    const streaks = computeDailyStreaks(listDates('2027-06-01', lastMetDate), today);

    expect(streaks.currentStreak).toBe(expectedStreak);
  });

  it('ignores dates after today', () => {
    expect(computeDailyStreaks(['2027-01-08', '2027-01-09'], '2027-01-08').bestStreak).toBe(1);
  });
});

describe('computeStreaks for a weekly goal', () => {
  const options = { frequency: 'weekly', weeklyCount: 2 };
  const metDates = ['2026-12-21', '2026-12-27', '2026-12-31', '2027-01-01'];

  it('keeps the streak through the last day of an unfinished week', () => {
    expect(computeStreaks({ ...options, metDates, today: '2027-01-10' }).currentStreak).toBe(2);
  });

  it('resets the streak on the Monday after a missed week', () => {
    expect(computeStreaks({ ...options, metDates, today: '2027-01-11' }).currentStreak).toBe(0);
  });

  it('counts a Sunday and the next Monday in different weeks', () => {
    const weekBoundaryDates = ['2027-01-03', '2027-01-04'];

    const streaks = computeStreaks({
      ...options,
      metDates: weekBoundaryDates,
      today: '2027-01-04',
    });

    expect(streaks.bestStreak).toBe(0);
  });
});

describe('computeStreaks properties', () => {
  const historyArbitrary = fc
    .record({
      today: fc.nat(3000).map((offset) => addDays('2023-01-01', offset)),
      isMetByAge: fc.array(fc.constantFrom(true, true, true, false), { size: 'medium' }),
      frequency: fc.constantFrom('daily', 'weekly'),
      weeklyCount: fc.integer({ min: 1, max: 7 }),
    })
    .map((history) => ({
      ...history,
      metDates: history.isMetByAge.flatMap((isMet, age) =>
        isMet ? addDays(history.today, -age) : [],
      ),
    }));

  it('equals the run lengths of the daily outcomes', () => {
    fc.assert(
      fc.property(historyArbitrary, ({ today, isMetByAge, metDates }) => {
        const outcomes = isMetByAge.map(Number).join('');

        expect(computeDailyStreaks(metDates, today)).toEqual({
          currentStreak: outcomes.match(/^0?(1*)/)[1].length,
          bestStreak: Math.max(...outcomes.split('0').map((run) => run.length)),
        });
      }),
    );
  });

  it('does not depend on the order or repetition of metDates', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const metDates = [...history.metDates, ...history.metDates].reverse();

        expect(computeStreaks({ ...history, metDates })).toEqual(computeStreaks(history));
      }),
    );
  });

  it('never shortens currentStreak when a date is backfilled', () => {
    fc.assert(
      fc.property(historyArbitrary, fc.nat(30), (history, age) => {
        const metDates = [...history.metDates, addDays(history.today, -age)];

        expect(computeStreaks({ ...history, metDates }).currentStreak).toBeGreaterThanOrEqual(
          computeStreaks(history).currentStreak,
        );
      }),
    );
  });
});
