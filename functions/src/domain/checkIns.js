import { getMonth } from './dates.js';
import { COLLECTIONS } from './documents.js';
import { buildEditPatch, buildEntryDeletionChanges, buildUserEntry } from './entries.js';
import { buildSearchTerms } from './searchTerms.js';

/**
 * The `checkIn` of an entry whose kind is `checkin`. A field that the user left blank is absent.
 *
 * @typedef {object} CheckIn
 * @property {number} [mood]
 * @property {number} [energy]
 * @property {string} [intention]
 * @property {string} [note]
 * @property {boolean} [isMorning]
 */

/**
 * One date's merged fields. `checkIns` holds their sources by entry id, so that the app can
 * recompute the fields offline from the month's document alone.
 *
 * @typedef {CheckIn & { checkIns: Record<string, CheckIn & { createdAt: string }> }} DailyLog
 */

export const RATING_METRICS = ['mood', 'energy'];
export const MAX_RATING = 5;
export const MAX_TEXT_LENGTHS = { intention: 140, note: 1000 };

const LOG_FIELDS = [...RATING_METRICS, ...Object.keys(MAX_TEXT_LENGTHS)];

export function hasLogValues(checkIn) {
  return LOG_FIELDS.some((field) => checkIn?.[field] !== undefined);
}

export function getCheckInText({ intention, note }) {
  return [intention, note].filter(Boolean).join('\n');
}

/** Returns the sources of `dailyLog` as `{ id, createdAt, localDate, checkIn }`, oldest first. */
export function listCheckIns(dailyLog, localDate) {
  return Object.entries(dailyLog?.checkIns ?? {})
    .map(([id, { createdAt, ...checkIn }]) => ({ id, createdAt, localDate, checkIn }))
    .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? -1 : 1));
}

/** Returns a merge patch with each field's last value in `checkIns`, or null if none has one. */
function mergeLogFields(checkIns) {
  const getLastValue = (field) => checkIns.findLast((checkIn) => checkIn[field])?.[field];
  return Object.fromEntries(LOG_FIELDS.map((field) => [field, getLastValue(field) ?? null]));
}

function buildDailyLogPatch(dailyLog, { id, createdAt, checkIn }) {
  const checkIns = { ...dailyLog?.checkIns, [id]: { ...checkIn, createdAt } };
  const sources = listCheckIns({ checkIns }).filter((source) => hasLogValues(source.checkIn));
  if (sources.length === 0) return null;

  const sourcePatches = sources.map((source) => [
    source.id,
    { ...checkIns[source.id], ...mergeLogFields([source.checkIn]) },
  ]);
  return {
    ...mergeLogFields(sources.map((source) => source.checkIn)),
    checkIns: { [id]: null, ...Object.fromEntries(sourcePatches) },
  };
}

/** Returns the change that stores `entry.checkIn` in `dailyLog`, or removes it if it is absent. */
function buildDailyLogChange(dailyLog, entry) {
  const patch = { days: { [entry.localDate]: buildDailyLogPatch(dailyLog, entry) } };
  return { collection: COLLECTIONS.dailyLogs, id: getMonth(entry.localDate), patch };
}

function buildTextFields(checkIn) {
  const text = getCheckInText(checkIn);
  // Any text awaits a reply, because the model's risk assessment is part of replying.
  const status = checkIn.isMorning || text ? 'pending' : 'sent';
  return { text, status, searchTerms: buildSearchTerms({ text }) };
}

export function buildCheckInCreation({ entry, dailyLog, coachStyle }) {
  const { id, ...fields } = entry;
  const { text, ...textFields } = buildTextFields(entry.checkIn);
  const userEntry = buildUserEntry({ ...fields, kind: 'checkin', text }, coachStyle);
  return [
    { collection: COLLECTIONS.entries, id, patch: { ...userEntry, ...textFields } },
    buildDailyLogChange(dailyLog, entry),
  ];
}

/** Returns the entry change and the DailyLog change that replace `entry`'s values with `values`. */
export function buildCheckInCorrection({ entry, dailyLog, values, editedAt }) {
  const checkIn = { ...values, isMorning: entry.checkIn.isMorning };
  const { text, ...textFields } = buildTextFields(checkIn);
  const isTextChanged = text !== getCheckInText(entry.checkIn);
  const patch = {
    checkIn: mergeLogFields([values]),
    ...(isTextChanged && { ...buildEditPatch({ text, editedAt }), ...textFields }),
  };
  return [
    { collection: COLLECTIONS.entries, id: entry.id, patch },
    buildDailyLogChange(dailyLog, { ...entry, checkIn }),
  ];
}

export function buildCheckInDeletion({ entry, dailyLog, includesReply }) {
  return [
    ...buildEntryDeletionChanges({ id: entry.id, includesReply }),
    buildDailyLogChange(dailyLog, { ...entry, checkIn: undefined }),
  ];
}
