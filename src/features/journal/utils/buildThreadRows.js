/**
 * Returns the rows of the thread for `entries` in ascending order: a heading before each date, and
 * the disclaimer after each date's first coaching reply. With `hasOlderEntries` the first date has
 * no heading, because the next page would move it and shift the scroll position.
 */
export function buildThreadRows(entries, { hasOlderEntries }) {
  const disclaimerDates = new Set();

  return entries.flatMap((entry, index) => {
    const rows = [{ type: `${entry.author}-${entry.kind}`, key: entry.id, entry }];
    const isFirstOfDate =
      index === 0 ? !hasOlderEntries : entry.localDate !== entries[index - 1].localDate;
    if (isFirstOfDate) {
      rows.unshift({ type: 'date', key: `date-${entry.id}`, date: entry.localDate });
    }
    if (entry.author === 'coach' && !entry.isCrisis && !disclaimerDates.has(entry.localDate)) {
      disclaimerDates.add(entry.localDate);
      rows.push({ type: 'disclaimer', key: `disclaimer-${entry.id}` });
    }
    return rows;
  });
}
