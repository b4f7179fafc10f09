import moment from 'moment-timezone';

/** Owners write `User.timezone`, and rules cannot validate an IANA name; an unknown one is UTC. */
function createZonedMoment(value, timeZone) {
  return moment.tz(value, moment.tz.zone(timeZone) ? timeZone : 'UTC');
}

/** Returns the `YYYY-MM-DD` date of `instant` (a Date, ISO string or epoch ms) in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return createZonedMoment(instant, timeZone).format('YYYY-MM-DD');
}

/** Returns the `HH:mm` time of `instant` in `timeZone`. */
export function getLocalTime(instant, timeZone) {
  return createZonedMoment(instant, timeZone).format('HH:mm');
}

/**
 * Returns the Date at which clocks in `timeZone` show `time` on `date`. A time that daylight saving
 * skips moves forward by the gap, and a repeated time resolves to its first occurrence.
 */
export function getInstant(date, time, timeZone) {
  return createZonedMoment(`${date}T${time}`, timeZone).toDate();
}
