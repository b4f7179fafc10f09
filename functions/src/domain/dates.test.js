import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  listDates,
  listMonths,
} from './dates.js';

const dateArbitrary = fc
  .integer({ min: 0, max: 20_000 })
  .map((offset) => addDays('2000-01-01', offset));

describe('addDays', () => {
  it('crosses a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('is the inverse of countDaysBetween', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -999, max: 999 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
    );
  });
});

describe('getWeekStart', () => {
  it('returns a Monday at most 6 days before the date', () => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        const weekStart = getWeekStart(date);

        expect(getWeekday(weekStart)).toBe(1);
        expect(listDates(weekStart, addDays(weekStart, 6))).toContain(date);
      }),
    );
  });
});

describe('addMonths', () => {
  it('crosses a year boundary backwards', () => {
    expect(addMonths('2027-01', -2)).toBe('2026-11');
  });
});

describe('listDates', () => {
  it('returns no dates when endDate is before startDate', () => {
    expect(listDates('2027-01-08', '2027-01-01')).toEqual([]);
  });
});

describe('listMonths', () => {
  it('includes partly covered months', () => {
    expect(listMonths('2026-11-30', '2027-01-01')).toEqual(['2026-11', '2026-12', '2027-01']);
  });
});
