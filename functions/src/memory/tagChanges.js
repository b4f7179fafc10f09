import { addDays } from '../domain/dates.js';
import { COLLECTIONS } from '../domain/documents.js';
import { buildDayTagsChange } from '../domain/tags.js';

/** An entry can tag its own date and this many dates before it. */
export const MAX_TAG_AGE_DAYS = 7;

/** @param {{ tag: string, date: string, isPresent: boolean }[]} tags Extracted from `entry`. */
export function buildTagChanges(tags, entry) {
  return [
    buildDayTagsChange(entry.localDate, { analyzedEntryIds: { [entry.id]: true } }),
    ...tags.map(({ tag, date, isPresent }) =>
      buildDayTagsChange(date, { byEntryId: { [entry.id]: { [tag]: isPresent } } }),
    ),
  ];
}

export async function buildTagRemovalChanges(reader, { id, localDate }) {
  const dateRange = { startDate: addDays(localDate, -MAX_TAG_AGE_DAYS), endDate: localDate };
  const days = await reader.getDays(COLLECTIONS.dailyTags, dateRange);
  const patch = { byEntryId: { [id]: null }, analyzedEntryIds: { [id]: null } };
  return Object.keys(days)
    .filter((date) => date === localDate || days[date].byEntryId?.[id])
    .map((date) => buildDayTagsChange(date, patch));
}
