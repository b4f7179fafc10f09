import { addDays, countDaysBetween } from './dates.js';
import { COLLECTIONS } from './documents.js';
import { MAX_LAG_DAYS } from './insights.js';

/**
 * @typedef {object} Experiment
 * @property {string} id
 * @property {string} itemId
 * @property {string} itemName As it was when the experiment started.
 * @property {'supplement' | 'habit'} itemKind
 * @property {import('./insights.js').Outcome} outcome
 * @property {'running' | 'stopped' | 'finished'} status
 * @property {string} startDate
 * @property {string} endDate The last date that follows `schedule`. Stopping moves it back.
 * @property {boolean[]} schedule Whether the item is due, for each day from `startDate`.
 * @property {string} createdAt
 * @property {ExperimentResult} [result] Present when `status` is `finished`.
 */

/**
 * @typedef {object} ExperimentResult
 * @property {'higher' | 'lower' | 'unclear' | 'tooFewDays'} verdict `tooFewDays` has no estimate.
 * @property {number} followedDayCount Days on which the item's check agreed with the schedule.
 * @property {number} [lagDays]
 * @property {number} [difference] On minus off, adjusted for autocorrelation.
 * @property {[number, number]} [range] The 95% confidence interval of `difference`.
 * @property {number[]} [onValues]
 * @property {number[]} [offValues]
 */

export const EXPERIMENT_DAY_COUNT = 28;
export const TESTABLE_ITEM_KINDS = ['supplement', 'habit'];

/** Every experiment, newest first. One runs at a time, so a year adds about 13 at most. */
export const EXPERIMENTS_QUERY = {
  collection: COLLECTIONS.experiments,
  orderBy: ['createdAt', 'desc'],
};

/** Returns whether an experiment makes the item due on `date`, or undefined if none covers it. */
export function getAssignment(experiments, itemId, date) {
  const experiment = experiments.find(
    (candidate) =>
      candidate.itemId === itemId && candidate.startDate <= date && date <= candidate.endDate,
  );
  return experiment?.schedule[countDaysBetween(experiment.startDate, date)];
}

/** An experiment starts tomorrow, because today's item may already be taken. */
export function planExperimentDates(today) {
  return { startDate: addDays(today, 1), endDate: addDays(today, EXPERIMENT_DAY_COUNT) };
}

/** Returns the first date on which the last day's slowest effect has been fully recorded. */
export function getResultDate({ endDate }) {
  return addDays(endDate, MAX_LAG_DAYS + 1);
}

/** Returns whether `item` stays on the calendar throughout an experiment that is set up `today`. */
export function isItemTestable(item, today) {
  const { startDate, endDate } = planExperimentDates(today);
  return (
    TESTABLE_ITEM_KINDS.includes(item.kind) &&
    item.startDate <= startDate &&
    (item.endDate ?? endDate) >= endDate
  );
}

/** Returns the change that puts the item back on its own schedule from `date`. */
export function buildStopChange(experiment, date) {
  const endDate = date > experiment.endDate ? experiment.endDate : addDays(date, -1);
  const patch = { status: 'stopped', endDate };
  return { collection: COLLECTIONS.experiments, id: experiment.id, patch };
}
