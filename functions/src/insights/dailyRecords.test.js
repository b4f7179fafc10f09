import { buildDailyRecords, countLoggedDays } from './dailyRecords.js';

const DATE = '2027-01-04';
const ITEM = { id: 'magnesium', startDate: '2027-01-01', createdAt: '2027-01-01T09:00:00.000Z' };
const BACK_DATED_ITEM = { ...ITEM, createdAt: '2027-01-10T09:00:00.000Z' };

function buildRecord(sources) {
  const emptySources = { logsByDate: {}, samplesByDate: {}, checksByDate: {}, tagsByDate: {} };
  const records = buildDailyRecords({ items: [ITEM], ...emptySources, ...sources });
  return records.find(({ date }) => date === DATE);
}

describe('buildDailyRecords', () => {
  it.each([
    ['a check-in', { logsByDate: { [DATE]: { mood: 3 } } }],
    ['another item', { checksByDate: { [DATE]: { zinc: { done: true } } } }],
    ['a tag', { tagsByDate: { [DATE]: { corrections: { alcohol: true } } } }],
  ])('makes an unchecked item off on a date with %s', (_, sources) => {
    expect(buildRecord(sources).factors).toEqual({ magnesium: false });
  });

  it('leaves an item unknown on a date with only health values', () => {
    expect(buildRecord({ samplesByDate: { [DATE]: { steps: { value: 9100 } } } }).factors).toEqual(
      {},
    );
  });

  it('leaves a back-dated item unknown before it was added', () => {
    const record = buildRecord({ items: [BACK_DATED_ITEM], logsByDate: { [DATE]: { mood: 3 } } });

    expect(record.factors).toEqual({});
  });

  it('makes a back-dated item off after the first check that the user filled in', () => {
    const record = buildRecord({
      items: [BACK_DATED_ITEM],
      logsByDate: { [DATE]: { mood: 3 } },
      checksByDate: { '2027-01-03': { magnesium: { done: true } } },
    });

    expect(record.factors).toEqual({ magnesium: false });
  });
});

describe('countLoggedDays', () => {
  it('does not count a date with only a checked item', () => {
    const record = buildRecord({ checksByDate: { [DATE]: { magnesium: { done: true } } } });

    expect(countLoggedDays([record])).toBe(0);
  });
});
