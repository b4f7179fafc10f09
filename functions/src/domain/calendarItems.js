import { addDays, getMonth, getWeekday } from './dates.js';
import { COLLECTIONS } from './documents.js';
import { getAssignment } from './experiments.js';

/**
 * @typedef {object} ItemVersion
 * @property {string} [dose]
 * @property {number[]} daysOfWeek Empty for a period in which the item was stopped.
 * @property {string} [time]
 */

/**
 * @typedef {object} ItemFields
 * @property {string} id
 * @property {'habit' | 'supplement' | 'reminder'} kind
 * @property {string} name
 * @property {boolean} reminder
 * @property {string} startDate
 * @property {string} [endDate] Inclusive.
 * @property {string} createdAt
 * @property {(ItemVersion & { lastDate: string })[]} [previousVersions] Oldest first.
 *
 * @typedef {ItemFields & ItemVersion} CalendarItem
 */

export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_DOSE_LENGTH = 40;

function pickVersion({ dose, daysOfWeek, time }) {
  return { ...(dose && { dose }), daysOfWeek, ...(time && { time }) };
}

/** Returns `item` with the dose and schedule that it had on `date`. */
export function getItemVersion(item, date) {
  const version = item.previousVersions?.find(({ lastDate }) => date <= lastDate);
  if (!version) return item;

  const { dose, time, ...unversionedFields } = item;
  return { ...unversionedFields, ...pickVersion(version) };
}

export function isItemActive({ startDate, endDate }, date) {
  return startDate <= date && date <= (endDate ?? date);
}

/** An experiment's on and off days replace the weekdays of its item. */
export function isItemScheduled(item, date, experiments = []) {
  return (
    isItemActive(item, date) &&
    (getAssignment(experiments, item.id, date) ??
      getItemVersion(item, date).daysOfWeek.includes(getWeekday(date)))
  );
}

/** Returns the versions that describe `item` on every date up to `lastDate`. */
function listVersionsUntil(item, lastDate) {
  return [
    ...(item.previousVersions ?? []).filter((version) => version.lastDate < lastDate),
    { ...pickVersion(getItemVersion(item, lastDate)), lastDate },
  ];
}

function buildPreviousVersions(item, editedItem, today) {
  const yesterday = addDays(today, -1);
  const isResumed =
    item.endDate < yesterday &&
    isItemActive(editedItem, item.endDate) &&
    isItemActive(editedItem, today);
  if (isResumed) {
    return [...listVersionsUntil(item, item.endDate), { daysOfWeek: [], lastDate: yesterday }];
  }

  const isChanged = JSON.stringify(pickVersion(item)) !== JSON.stringify(pickVersion(editedItem));
  return isChanged && item.startDate < today ? listVersionsUntil(item, yesterday) : undefined;
}

/**
 * Returns the merge patch that applies `fields` to `item`; an undefined field is removed. A changed
 * dose or schedule, and the resumption of a stopped item, apply from `today`.
 */
export function buildItemPatch(item, fields, today) {
  const fieldPatches = Object.entries(fields).map(([field, value]) => [field, value ?? null]);
  return {
    ...Object.fromEntries(fieldPatches),
    previousVersions: buildPreviousVersions(item, { ...item, ...fields }, today),
  };
}

export function buildItemCheckChange({ itemId, date, done, at }) {
  const patch = { days: { [date]: { [itemId]: { done, at } } } };
  return { collection: COLLECTIONS.itemChecks, id: getMonth(date), patch };
}
