import { buildDailyRecords, countLoggedDays } from './dailyRecords.js';

const DATE = '2027-01-04';

function buildRecord(sources) {
  const emptySources = { logsByDate: {}, samplesByDate: {}, checksByDate: {}, tagsByDate: {} };
  return buildDailyRecords({ items: [{ id: 'magnesium' }], ...emptySources, ...sources })[0];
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
});

describe('countLoggedDays', () => {
  it('does not count a date with only a checked item', () => {
    const record = buildRecord({ checksByDate: { [DATE]: { magnesium: { done: true } } } });

    expect(countLoggedDays([record])).toBe(0);
  });
});
