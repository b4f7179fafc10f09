import fc from 'fast-check';
import { getDueWeekStart, getNextPatternRunTime, getWeeklyRunTime } from './runTimes.js';

describe('getWeeklyRunTime', () => {
  it.each([
    ['Europe/Berlin', '2027-03-15', '2027-03-22T05:00Z'],
    ['Europe/Berlin', '2027-03-22', '2027-03-29T04:00Z'],
    ['Asia/Kolkata', '2027-03-22', '2027-03-29T00:30Z'],
    ['Pacific/Chatham', '2027-03-22', '2027-03-28T16:15Z'],
  ])('in %s, builds the week of %s at %s', (timeZone, weekStart, expectedTime) => {
    expect(getWeeklyRunTime(weekStart, timeZone)).toEqual(new Date(expectedTime));
  });
});

describe('getDueWeekStart', () => {
  it.each([
    ['2027-03-29T05:59+05:30', '2027-03-15'],
    ['2027-03-29T06:00+05:30', '2027-03-22'],
    ['2027-04-04T23:00+05:30', '2027-03-22'],
  ])('at %s returns %s', (now, expectedWeekStart) => {
    expect(getDueWeekStart(new Date(now), 'Asia/Kolkata')).toBe(expectedWeekStart);
  });
});

describe('getNextPatternRunTime', () => {
  it('is within the next 25 hours in any time zone', () => {
    const instant = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2028-01-01'),
      noInvalidDate: true,
    });
    const zone = fc.constantFrom('Europe/Helsinki', 'America/St_Johns', 'Australia/Lord_Howe');

    fc.assert(
      fc.property(instant, zone, (now, timeZone) => {
        const delayHours = (getNextPatternRunTime(now, timeZone) - now) / 3_600_000;
        return delayHours > 0 && delayHours <= 25;
      }),
    );
  });
});
