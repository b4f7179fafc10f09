import { computeWeekAverage, NOTABLE_SCORE } from './weekComparison.js';
import { addDays } from '../../domain/dates.js';
import { listMetricPoints } from '../../domain/insights.js';
import { METRIC_NAMES } from '../wording.js';

const MIN_RECORD_WEEK_COUNT = 4;

const CHANGE_HEADLINES = {
  mood: { up: 'A brighter week than the one before', down: 'A harder week than the one before' },
  energy: { up: 'More energy than the week before', down: 'Less energy than the week before' },
  sleepMinutes: { up: 'More sleep than the week before', down: 'Less sleep than the week before' },
  steps: { up: 'More steps than the week before', down: 'Fewer steps than the week before' },
  hrvMs: { up: 'Higher HRV than the week before', down: 'Lower HRV than the week before' },
};

/** Counts this week and the consecutive earlier weeks that had a lower average. */
function countRecordWeeks(metric, { records, weekStart }) {
  const points = listMetricPoints(records, metric);
  const getAverage = (weekOffset) =>
    computeWeekAverage(metric, points, addDays(weekStart, -7 * weekOffset));

  let weekCount = 1;
  while (getAverage(weekCount) < getAverage(0)) weekCount += 1;
  return weekCount;
}

/** Names the change of the candidate with the highest score. */
export function writeHeadline(leadingCandidate, week) {
  if (!leadingCandidate) return 'Nothing stood out this week';
  if (!leadingCandidate.changeText) return 'Your week in figures';

  const { subject: metric, score, isImprovement } = leadingCandidate;
  if (score < NOTABLE_SCORE) return 'A steady week';
  if (!(metric in CHANGE_HEADLINES)) return 'A change of routine';

  const weekCount = countRecordWeeks(metric, week);
  return weekCount >= MIN_RECORD_WEEK_COUNT
    ? `Your best ${METRIC_NAMES[metric]} in ${weekCount} weeks`
    : CHANGE_HEADLINES[metric][isImprovement ? 'up' : 'down'];
}
