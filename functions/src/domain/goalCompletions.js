import { addDays, getMonth, listDates } from './dates.js';
import { COLLECTIONS } from './documents.js';
import { getGoalTarget, getHealthType } from './goals.js';

/**
 * All completions of the goal with the same id, as `months[YYYY-MM][DD] = met`. One document holds
 * them so that a streak costs one read however old the goal is.
 *
 * @typedef {{ id: string, months: Record<string, Record<string, boolean>> }} CompletionDocument
 */

const WEIGHT_CARRY_DAY_COUNT = 7;
const CUMULATIVE_GOAL_TYPES = ['steps', 'active_kcal'];

/** Returns the range of samples that evaluating `startDate` to `endDate` needs. */
export function getSampleRange({ startDate, endDate }) {
  return { startDate: addDays(startDate, -WEIGHT_CARRY_DAY_COUNT), endDate };
}

/** Returns the value that counts for `goalType` on `date`, or undefined if there is none. */
export function getGoalValue(goalType, date, samplesByDate) {
  const healthType = getHealthType(goalType);
  const dates =
    goalType === 'weight' ? listDates(addDays(date, -WEIGHT_CARRY_DAY_COUNT), date) : [date];
  return dates.map((sampleDate) => samplesByDate[sampleDate]?.[healthType]).findLast(Boolean)
    ?.value;
}

function evaluateTarget({ type, target, direction }, { date, samplesByDate, today }) {
  const value = getGoalValue(type, date, samplesByDate);
  if (value === undefined) return null;

  const isWithinTarget = direction === 'atLeast' ? value >= target : value <= target;
  const canStillExceed =
    direction === 'atMost' && date === today && CUMULATIVE_GOAL_TYPES.includes(type);
  return isWithinTarget && canStillExceed ? null : isWithinTarget;
}

/**
 * Returns `met` by date for the dates from `startDate` to `today` on which `goal` follows health
 * values. Null is an unknown outcome: the date has no value, or its total can still exceed a limit.
 */
export function evaluateHealthGoal(goal, { samplesByDate, startDate, today }) {
  return Object.fromEntries(
    listDates(startDate, today)
      .filter((date) => date >= goal.startDate && getCompletionSource(goal, date) === 'health')
      .map((date) => [
        date,
        evaluateTarget(getGoalTarget(goal, date), { date, samplesByDate, today }),
      ]),
  );
}

/** @returns {'manual' | 'health'} */
export function getCompletionSource(goal, date) {
  return getGoalTarget(goal, date).type === 'manual' ? 'manual' : 'health';
}

/** @param {CompletionDocument[]} completionDocuments */
function listStoredMonths(goal, completionDocuments) {
  return Object.entries(completionDocuments.find(({ id }) => id === goal.id)?.months ?? {});
}

/** Returns the stored `met` by date of `goal`. */
export function unpackCompletions(goal, completionDocuments) {
  return Object.fromEntries(
    listStoredMonths(goal, completionDocuments).flatMap(([month, days]) =>
      Object.entries(days).map(([day, met]) => [`${month}-${day}`, met]),
    ),
  );
}

/** Returns the dates that are stored as met for `goal`, in no order. */
export function listStoredMetDates(goal, completionDocuments) {
  return listStoredMonths(goal, completionDocuments).flatMap(([month, days]) =>
    Object.keys(days)
      .filter((day) => days[day])
      .map((day) => `${month}-${day}`),
  );
}

/** Returns the change that stores `metByDate`, in which null removes a completion. */
export function buildCompletionChange(goalId, metByDate) {
  const months = {};
  for (const [date, met] of Object.entries(metByDate)) {
    months[getMonth(date)] = { ...months[getMonth(date)], [date.slice(-2)]: met };
  }
  return { collection: COLLECTIONS.goalCompletions, id: goalId, patch: { months } };
}

export function buildGoalRemovalChanges(goalId) {
  return [COLLECTIONS.goals, COLLECTIONS.goalCompletions].map((collection) => ({
    collection,
    id: goalId,
    patch: null,
  }));
}
