import { getMonth } from './dates.js';
import { COLLECTIONS } from './documents.js';

/**
 * One date of `dailyTags`.
 *
 * @typedef {object} DayTags
 * @property {Record<string, Record<string, boolean>>} [byEntryId] What each entry says of the date.
 * @property {Record<string, true>} [analyzedEntryIds] The analysed entries written on the date.
 * @property {Record<string, boolean>} [corrections] What the user has set.
 */

export const TAGS = [
  'alcohol',
  'lateCaffeine',
  'lateScreenTime',
  'lateMeal',
  'exercise',
  'outdoors',
  'company',
  'stress',
  'travel',
  'illness',
];

/**
 * Returns `{ [tag]: boolean }`, in which an absent tag is unknown. People rarely write what they did
 * not do, so an unmentioned tag is false on a date that has an analysed entry. A correction overrides
 * the entries, and true overrides false, since "no drinks so far" can precede a drink.
 *
 * @param {DayTags} [day]
 */
export function resolveDayTags({ byEntryId = {}, analyzedEntryIds = {}, corrections } = {}) {
  const knownTags = Object.keys(analyzedEntryIds).length > 0 ? TAGS : [];
  const tags = Object.fromEntries(knownTags.map((tag) => [tag, false]));
  for (const [tag, isPresent] of Object.values(byEntryId).flatMap(Object.entries)) {
    tags[tag] ||= isPresent;
  }
  return { ...tags, ...corrections };
}

/** Returns the change that merges `patch` into the DayTags of `date`. */
export function buildDayTagsChange(date, patch) {
  return {
    collection: COLLECTIONS.dailyTags,
    id: getMonth(date),
    patch: { days: { [date]: patch } },
  };
}

export function buildTagCorrectionChange({ date, tag, isPresent }) {
  return buildDayTagsChange(date, { corrections: { [tag]: isPresent } });
}
