import fc from 'fast-check';
import { DEFAULT_ALARM, getNextAlarmTime } from './alarms.js';
import { countDaysBetween, WEEKDAYS } from './dates.js';
import { getLocalDate } from './timeZones.js';

function getNextTime(fields, now, timeZone = 'Europe/Berlin') {
  const alarm = { ...DEFAULT_ALARM, enabled: true, days: WEEKDAYS, ...fields };
  return getNextAlarmTime({ alarm, now: new Date(now), timeZone });
}

describe('getNextAlarmTime', () => {
  it('returns null when the alarm is off', () => {
    expect(getNextTime({ enabled: false }, '2027-01-08T05:00Z')).toBeNull();
  });

  it.each([
    ['today before wakeTime', {}, '2027-01-08T06:59+01:00', '2027-01-08T07:00+01:00'],
    ['tomorrow at exactly wakeTime', {}, '2027-01-08T07:00+01:00', '2027-01-09T07:00+01:00'],
    ['Sunday for weekday 0', { days: [0] }, '2027-01-08T12:00Z', '2027-01-10T07:00+01:00'],
    ['the same weekday next week', { days: [5] }, '2027-01-08T12:00Z', '2027-01-15T07:00+01:00'],
    ['the next wakeTime without days', { days: [] }, '2027-01-08T12:00Z', '2027-01-09T07:00+01:00'],
    ['wakeTime on a 23-hour day', {}, '2027-03-27T12:00Z', '2027-03-28T07:00+02:00'],
  ])('returns %s', (_title, fields, now, expectedTime) => {
    expect(getNextTime(fields, now)).toEqual(new Date(expectedTime));
  });

  it('moves a time that daylight saving skips forward by the gap', () => {
    const nextTime = getNextTime({ wakeTime: '02:30' }, '2027-03-27T12:00Z');

    expect(nextTime).toEqual(new Date('2027-03-28T03:30+02:00'));
  });

  it('rings once at a time that daylight saving repeats', () => {
    const firstTime = getNextTime({ wakeTime: '02:30' }, '2027-10-30T12:00Z');
    const secondTime = getNextTime({ wakeTime: '02:30' }, firstTime);

    expect(firstTime).toEqual(new Date('2027-10-31T02:30+02:00'));
    expect(secondTime).toEqual(new Date('2027-11-01T02:30+01:00'));
  });

  it('rings a daily alarm exactly once on each local date', () => {
    fc.assert(
      fc.property(
        fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true }),
        fc.constantFrom('00:00', '01:30', '02:15', '07:00', '23:59'),
        fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata'),
        (now, wakeTime, timeZone) => {
          const firstTime = getNextTime({ wakeTime }, now, timeZone);
          const secondTime = getNextTime({ wakeTime }, firstTime, timeZone);
          const dates = [firstTime, secondTime].map((time) => getLocalDate(time, timeZone));

          expect(firstTime.getTime()).toBeGreaterThan(now.getTime());
          expect(countDaysBetween(...dates)).toBe(1);
        },
      ),
    );
  });
});
