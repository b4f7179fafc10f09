import { mean } from 'jstat';
import { addDays } from '../../domain/dates.js';
import { MIN_WEEKLY_DAY_COUNT } from '../../domain/insights.js';
import { roundFigure } from '../wording.js';

/**
 * An Observation with its `score`: the size of its change, where NOTABLE_SCORE is worth a mention.
 *
 * @typedef {import('../../domain/insights.js').Observation & { score: number }} Candidate
 */

export const NOTABLE_SCORE = 1;

export function filterWeek(datedRecords, weekStart) {
  const weekEnd = addDays(weekStart, 6);
  return datedRecords.filter(({ date }) => date >= weekStart && date <= weekEnd);
}

/** Returns the week's rounded average, or undefined if it has too few `points` for one. */
export function computeWeekAverage(metric, points, weekStart) {
  const values = filterWeek(points, weekStart).map((point) => point.value);
  return values.length >= MIN_WEEKLY_DAY_COUNT ? roundFigure(metric, mean(values)) : undefined;
}

/** Returns the Candidate fields that set a figure against the week before, if that had one. */
export function compareFigures({ figure, previousFigure, notableChange, formatValue }) {
  if (previousFigure === undefined) return { detail: 'No figure for the week before', score: 0 };

  const change = figure - previousFigure;
  if (change === 0) return { detail: 'The same as the week before', score: 0 };
  return {
    detail: `${change > 0 ? 'Up' : 'Down'} from ${formatValue(previousFigure)}`,
    changeText: `${change > 0 ? '+' : '−'}${formatValue(Math.abs(change))}`,
    score: Number((Math.abs(change) / notableChange).toFixed(2)),
  };
}
