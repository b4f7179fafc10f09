/** Models derive weekdays from dates unreliably, so a prompt states both. */
export function describeDate(date) {
  const weekday = new Date(date).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
  return { date, weekday };
}
