import { addDays, countDaysBetween, getWeekStart } from './dates.js';

/** The age of a day or week is 0 for the one that contains today, 1 for the one before, and so on. */

function listMetWeekAges(dates, { today, getWeeklyCount }) {
  const currentWeekStart = getWeekStart(today);
  const countsByWeekAge = new Map();
  for (const date of dates) {
    const weekAge = Math.ceil(countDaysBetween(date, currentWeekStart) / 7);
    countsByWeekAge.set(weekAge, (countsByWeekAge.get(weekAge) ?? 0) + 1);
  }
  return [...countsByWeekAge]
    .filter(([weekAge, count]) => count >= getWeeklyCount(addDays(currentWeekStart, -7 * weekAge)))
    .map(([weekAge]) => weekAge);
}

function countConsecutivePeriods(metAges) {
  let streak = 0;
  let bestStreak = 0;
  let latestAge = Infinity;
  for (const age of metAges.sort((first, second) => second - first)) {
    streak = age === latestAge - 1 ? streak + 1 : 1;
    bestStreak = Math.max(bestStreak, streak);
    latestAge = age;
  }
  return { currentStreak: latestAge <= 1 ? streak : 0, bestStreak };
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
  const dates = [...new Set(metDates)].filter((date) => date <= today);
  return countConsecutivePeriods(
    frequency === 'weekly'
      ? listMetWeekAges(dates, { today, getWeeklyCount })
      : dates.map((date) => countDaysBetween(date, today)),
  );
}
