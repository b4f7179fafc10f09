import { listCandidates } from './listCandidates.js';
import { filterWeek, NOTABLE_SCORE } from './weekComparison.js';
import { writeHeadline } from './writeHeadline.js';
import { MIN_WEEKLY_DAY_COUNT } from '../../domain/insights.js';
import { countLoggedDays } from '../dailyRecords.js';

const MIN_OBSERVATION_COUNT = 3;
const MAX_OBSERVATION_COUNT = 5;

/**
 * Returns a card's content: the three most notable observations, and up to two more if they are
 * notable in themselves.
 *
 * @param {object} week
 * @param {string} week.weekStart
 * @param {import('../dailyRecords.js').DailyRecord[]} week.records Up to the week's last day.
 * @param {import('../../domain/calendarItems.js').CalendarItem[]} week.items
 * @param {import('../../domain/summarizeGoal.js').GoalSummary[]} week.goals
 * @param {import('../../domain/insights.js').Pattern} [week.newPattern]
 */
export function summarizeWeek(week) {
  const loggedDayCount = countLoggedDays(filterWeek(week.records, week.weekStart));
  if (loggedDayCount < MIN_WEEKLY_DAY_COUNT) {
    const headline = `Fewer than ${MIN_WEEKLY_DAY_COUNT} days logged`;
    return { loggedDayCount, headline, items: [] };
  }

  const candidates = listCandidates(week).sort((first, second) => second.score - first.score);
  const items = candidates
    .filter(({ score }, index) => index < MIN_OBSERVATION_COUNT || score >= NOTABLE_SCORE)
    .slice(0, MAX_OBSERVATION_COUNT)
    .map(({ score, ...observation }) => observation);
  return { loggedDayCount, headline: writeHeadline(candidates, week), items };
}
