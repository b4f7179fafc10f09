import { countDaysBetween, getWeekStart } from './dates.js';

function listMetWeekStarts(dates, getWeeklyCount) {
  const countsByWeekStart = new Map();
  for (const weekStart of dates.map(getWeekStart)) {
    countsByWeekStart.set(weekStart, (countsByWeekStart.get(weekStart) ?? 0) + 1);
  }
  return [...countsByWeekStart]
    .filter(([weekStart, count]) => count >= getWeeklyCount(weekStart))
    .map(([weekStart]) => weekStart);
}

/** `metPeriodStarts` holds the first date of each met period, in ascending order. */
function countConsecutivePeriods(metPeriodStarts, currentPeriodStart, periodDayCount) {
  let streak = 0;
  let bestStreak = 0;
  let latestPeriodAge = Infinity;
  for (const periodStart of metPeriodStarts) {
    const periodAge = countDaysBetween(periodStart, currentPeriodStart) / periodDayCount;
    streak = periodAge === latestPeriodAge - 1 ? streak + 1 : 1;
    bestStreak = Math.max(bestStreak, streak);
    latestPeriodAge = periodAge;
  }
  return { currentStreak: latestPeriodAge <= 1 ? streak : 0, bestStreak };
}

/**
 * Counts consecutive met days, or weeks if `frequency` is `weekly`. The period that contains
 * `today` adds to the streak once it is met, and never breaks it.
 *
 * @param {object} options
 * @param {string[]} options.metDates In any order. Dates after `today` are ignored.
 * @param {(weekStart: string) => number} [options.getWeeklyCount] For a `weeklyCount` that changed.
 * @returns {{ currentStreak: number, bestStreak: number }}
 */
export function computeStreaks({
  frequency,
  weeklyCount,
  metDates,
  today,
  getWeeklyCount = () => weeklyCount ?? 1,
}) {
  const dates = [...new Set(metDates)].filter((date) => date <= today).sort();
  return frequency === 'weekly'
    ? countConsecutivePeriods(listMetWeekStarts(dates, getWeeklyCount), getWeekStart(today), 7)
    : countConsecutivePeriods(dates, today, 1);
}
