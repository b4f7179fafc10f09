/** Returns `morning`, `afternoon` or `evening` for a user who wakes at the `HH:mm` `time`. */
export function getDayPeriod(time) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}
