import { countDaysBetween } from './dates.js';
import { COLLECTIONS } from './documents.js';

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
 * @property {number} [difference] On minus off, adjusted for weekends and autocorrelation.
 * @property {[number, number]} [range] The 95% confidence interval of `difference`.
 * @property {number[]} [onValues]
 * @property {number[]} [offValues]
 */

export const EXPERIMENT_DAY_COUNT = 28;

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
