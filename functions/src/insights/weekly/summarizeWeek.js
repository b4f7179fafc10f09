import { mean } from 'jstat';
import { listCandidates } from './listCandidates.js';
import { filterWeek, NOTABLE_SCORE } from './weekComparison.js';
import { writeHeadline } from './writeHeadline.js';
import { METRIC_BY_OUTCOME, MIN_WEEKLY_DAY_COUNT } from '../../domain/insights.js';
import { countLoggedDays } from '../dailyRecords.js';
import { formatFigure } from '../wording.js';

const MIN_OBSERVATION_COUNT = 3;
const MAX_OBSERVATION_COUNT = 5;

function observePattern({ id, statement, variableB, onValues, offValues }) {
  const formatAverage = (values) => formatFigure(METRIC_BY_OUTCOME[variableB], mean(values));
  return {
    subject: 'pattern',
    patternId: id,
    text: statement,
    detail: `${formatAverage(onValues)} against ${formatAverage(offValues)}`,
  };
}

function selectObservations(candidates, newPattern) {
  const patternObservations = newPattern ? [observePattern(newPattern)] : [];
  const reservedCount = patternObservations.length;
  return candidates
    .filter(
      ({ score }, index) => score >= NOTABLE_SCORE || index < MIN_OBSERVATION_COUNT - reservedCount,
    )
    .slice(0, MAX_OBSERVATION_COUNT - reservedCount)
    .map(({ score, ...observation }) => observation)
    .concat(patternObservations);
}

/**
 * Returns a card's content: the three most notable observations, and up to two more if they are
 * notable in themselves.
 *
 * @param {object} week
 * @param {string} week.weekStart
 * @param {import('../dailyRecords.js').DailyRecord[]} week.records Up to the week's last day.
 * @param {import('../../domain/calendarItems.js').CalendarItem[]} week.items
 * @param {import('../../domain/summarizeGoal.js').GoalSummary[]} week.goals
 * @param {import('../../domain/insights.js').Pattern} [week.newPattern] Always included, last.
 */
export function summarizeWeek(week) {
  const loggedDayCount = countLoggedDays(filterWeek(week.records, week.weekStart));
  if (loggedDayCount < MIN_WEEKLY_DAY_COUNT) {
    const headline = `Fewer than ${MIN_WEEKLY_DAY_COUNT} days logged`;
    return { loggedDayCount, headline, items: [] };
  }

  const candidates = listCandidates(week).sort((first, second) => second.score - first.score);
  const items = selectObservations(candidates, week.newPattern);
  return { loggedDayCount, headline: writeHeadline(candidates[0], week), items };
}
