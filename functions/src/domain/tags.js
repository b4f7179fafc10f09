/**
 * One date of `dailyTags`.
 *
 * @typedef {object} DayTags
 * @property {Record<string, Record<string, boolean>>} [byEntryId] What each entry says of the date.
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
 * Returns `{ [tag]: boolean }`, in which an absent tag is unknown. A correction overrides the
 * entries, and true overrides false, since "no drinks so far" can precede a drink.
 *
 * @param {DayTags} [day]
 */
export function resolveDayTags({ byEntryId = {}, corrections } = {}) {
  const tags = {};
  for (const [tag, isPresent] of Object.values(byEntryId).flatMap(Object.entries)) {
    tags[tag] ||= isPresent;
  }
  return { ...tags, ...corrections };
}
