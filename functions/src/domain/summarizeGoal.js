import { computeStreaks } from './computeStreaks.js';
import { addDays, getWeekStart } from './dates.js';
import {
  evaluateHealthGoal,
  getGoalValue,
  getSampleRange,
  listStoredMetDates,
} from './goalCompletions.js';
import { getGoalTarget } from './goals.js';
import { BACKFILL_DAY_COUNT } from './healthSamples.js';

/**
 * @typedef {object} GoalProgress
 * @property {number} currentStreak In days, or weeks for a weekly goal.
 * @property {number} bestStreak
 * @property {string[]} metDates In ascending order.
 * @property {boolean} isMetToday
 * @property {number} weekMetCount Met dates in the current week.
 * @property {number} [todayValue]
 */

/** @typedef {import('./goals.js').Goal & GoalProgress} GoalSummary */

function getRecentStartDate(today) {
  return addDays(today, -BACKFILL_DAY_COUNT);
}

/** Returns the range of the `samplesByDate` that `summarizeGoal` needs. */
export function getSummarySampleRange(today) {
  return getSampleRange({ startDate: getRecentStartDate(today), endDate: today });
}

/**
 * Evaluates recent dates from `samplesByDate` and takes older ones from the stored completions, so
 * the result is right after midnight and before the server has received a sync.
 *
 * @param {object} options
 * @param {boolean} [options.hasAllSamples] If false, a date without a sample keeps its completion.
 * @returns {GoalSummary}
 */
export function summarizeGoal(
  goal,
  { completionDocuments, samplesByDate, today, hasAllSamples = true },
) {
  const recentOutcomes = new Map(
    Object.entries(
      evaluateHealthGoal(goal, { samplesByDate, startDate: getRecentStartDate(today), today }),
    ).filter(([, met]) => hasAllSamples || met !== null),
  );
  const metDates = [
    ...listStoredMetDates(goal, completionDocuments).filter(
      (date) => date <= today && !recentOutcomes.has(date),
    ),
    ...[...recentOutcomes.keys()].filter((date) => recentOutcomes.get(date)),
  ].sort();
  const currentWeekStart = getWeekStart(today);
  const getWeeklyCount = (weekStart) =>
    getGoalTarget(goal, addDays(weekStart, 6)).weeklyCount ?? goal.weeklyCount;

  return {
    ...goal,
    ...computeStreaks({ frequency: goal.frequency, getWeeklyCount, metDates, today }),
    metDates,
    isMetToday: metDates.at(-1) === today,
    weekMetCount: metDates.filter((date) => date >= currentWeekStart).length,
    todayValue: getGoalValue(goal.type, today, samplesByDate),
  };
}
