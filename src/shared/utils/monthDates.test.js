import { getMonthRange, listMonthWeeks } from './monthDates';

describe('getMonthRange', () => {
  it('ends on 29 February in a leap year', () => {
    expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });
});

describe('listMonthWeeks', () => {
  it.each([
    ['2027-02', 4, '2027-02-01'],
    ['2027-01', 5, '2026-12-28'],
    ['2027-08', 6, '2027-07-26'],
  ])('gives %s %i weeks from %s', (month, expectedWeekCount, expectedFirstDate) => {
    const weeks = listMonthWeeks(month);

    expect([weeks.length, weeks[0][0]]).toEqual([expectedWeekCount, expectedFirstDate]);
  });
});
