/**
 * A write to one of a user's documents. The app and the functions describe writes the same way.
 *
 * @typedef {object} Change
 * @property {string} collection A value of COLLECTIONS.
 * @property {string} id
 * @property {object | null} patch A JSON Merge Patch, or null to delete the document.
 */

/**
 * A read of a user's documents. Each result has its document id in `id`.
 *
 * @typedef {object} DocumentQuery
 * @property {string} collection A value of COLLECTIONS.
 * @property {string} [id] Selects a single document.
 * @property {[field: string, operator: string, value: unknown][]} [where]
 * @property {[field: string, direction: 'asc' | 'desc']} [orderBy]
 * @property {number} [limit]
 * @property {string[]} [fields] Returns only these fields. Server only.
 */

/** `users` holds the user document. Every other collection is under `users/{uid}`. */
export const COLLECTIONS = {
  users: 'users',
  entries: 'entries',
  dailyLogs: 'dailyLogs',
  dailyTags: 'dailyTags',
  healthSamples: 'healthSamples',
  memoryFacts: 'memoryFacts',
  forgottenFacts: 'forgottenFacts',
  goals: 'goals',
  goalCompletions: 'goalCompletions',
  calendarItems: 'calendarItems',
  itemChecks: 'itemChecks',
  patterns: 'patterns',
  weeklyInsights: 'weeklyInsights',
  experiments: 'experiments',
  alarms: 'alarms',
  sleepSessions: 'sleepSessions',
  usage: 'usage',
};

export function getCollectionPath(uid, collection) {
  return collection === COLLECTIONS.users ? collection : `users/${uid}/${collection}`;
}

/** Merges the `days` maps of `documents` into one map, from `startDate` to `endDate` inclusive. */
export function unpackDays(documents, { startDate, endDate }) {
  return Object.fromEntries(
    documents
      .flatMap(({ days = {} }) => Object.entries(days))
      .filter(([date, day]) => date >= startDate && date <= endDate && Object.keys(day).length > 0),
  );
}
