import { addDays } from './dates.js';
import { HEALTH_TYPE_BY_METRIC } from './metrics.js';

/**
 * The fields of a goal that decide whether a date or week is met.
 *
 * @typedef {object} GoalTarget
 * @property {'manual' | 'steps' | 'sleep' | 'weight' | 'active_kcal'} type
 * @property {number} target In steps, minutes, kg or kcal. 1 for a manual goal.
 * @property {'atLeast' | 'atMost'} direction
 * @property {number} [weeklyCount] Met dates per week. Absent for a daily goal.
 */

/**
 * @typedef {object} GoalDetails
 * @property {string} id
 * @property {string} title
 * @property {'daily' | 'weekly'} frequency
 * @property {boolean} archived
 * @property {string} createdAt
 * @property {string} startDate Health values count from this date.
 * @property {(GoalTarget & { endDate: string })[]} [previousTargets] In ascending order.
 */

/** @typedef {GoalTarget & GoalDetails} Goal */

/** The DailyMetrics figure behind each goal type but `manual`. */
export const METRIC_BY_GOAL_TYPE = {
  steps: 'steps',
  sleep: 'sleepMinutes',
  weight: 'weightKg',
  active_kcal: 'activeKcal',
};

export const MAX_GOAL_TITLE_LENGTH = 80;

const TARGET_FIELDS = ['type', 'target', 'direction', 'weeklyCount'];

/** Returns the HealthSample type behind `goalType`, or undefined for `manual`. */
export function getHealthType(goalType) {
  return HEALTH_TYPE_BY_METRIC[METRIC_BY_GOAL_TYPE[goalType]];
}

/** @returns {GoalTarget} The target that applied on `date`. */
export function getGoalTarget(goal, date) {
  return goal.previousTargets?.find(({ endDate }) => date <= endDate) ?? goal;
}

/** Returns the patch that applies `fields` to `goal` from `today`, and keeps the earlier target. */
export function buildGoalEditPatch(goal, fields, today) {
  const patch = { ...fields, weeklyCount: fields.weeklyCount ?? null };
  const yesterday = addDays(today, -1);
  const isTargetChanged = TARGET_FIELDS.some((field) => fields[field] !== goal[field]);
  const didTargetApplyYesterday = goal.startDate < today && getGoalTarget(goal, yesterday) === goal;
  if (!isTargetChanged || !didTargetApplyYesterday) return patch;

  const previousTarget = Object.fromEntries(
    Object.entries(goal).filter(([field]) => TARGET_FIELDS.includes(field)),
  );
  return {
    ...patch,
    previousTargets: [...(goal.previousTargets ?? []), { ...previousTarget, endDate: yesterday }],
  };
}
