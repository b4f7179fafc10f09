import { mean } from 'jstat';
import { isOvernightOutcome, METRIC_BY_OUTCOME } from '../../domain/insights.js';
import { formatFigure, joinUnits, METRIC_NAMES, roundFigure, TAG_PHRASES } from '../wording.js';

const UNITS = { mood: 'points', energy: 'points', sleep: 'min', hrv: 'ms' };
const DAY_LAG_PHRASES = ['on days with', 'the day after', 'two days after', 'three days after'];
const NIGHT_LAG_PHRASES = [
  'on nights with',
  'the night after',
  'two nights after',
  'three nights after',
];

/** The averages are rounded first, so that the figures on the detail screen add up. */
function describeEffect({ variableB, effect, onValues, offValues }) {
  const metric = METRIC_BY_OUTCOME[variableB];
  const size = Math.abs(roundFigure(metric, mean(onValues)) - roundFigure(metric, mean(offValues)));
  return variableB === 'sleep'
    ? `${joinUnits(size, 'min')} ${effect > 0 ? 'longer' : 'shorter'}`
    : `${formatFigure(metric, size)} ${effect > 0 ? 'higher' : 'lower'}`;
}

function describeCondition({ factor, variableA, variableB, lagDays }, items) {
  const lagPhrase = (isOvernightOutcome(variableB) ? NIGHT_LAG_PHRASES : DAY_LAG_PHRASES)[lagDays];

  switch (factor.source) {
    case 'item':
      return `${lagPhrase} ${new Intl.ListFormat('en-GB').format(items.map(({ name }) => name))}`;
    case 'tag':
      return `${lagPhrase} ${TAG_PHRASES[variableA]}`;
    case 'steps':
      return `${lagPhrase} more than ${formatFigure('steps', Math.floor(factor.threshold))} steps`;
    case 'sleep': {
      const duration = formatFigure('sleepMinutes', Math.floor(factor.threshold));
      const timing = lagDays === 0 ? 'after' : `${lagPhrase} you wake from`;
      return `${timing} more than ${duration} of sleep`;
    }
    default:
      return 'at weekends';
  }
}

/**
 * Converts a result of `findPatterns` to a Pattern without `foundAt`. A pair keeps its id from one
 * night to the next.
 */
export function describePattern(finding, calendarItems) {
  const { factor, ...figures } = finding;
  const { variableA, variableB } = finding;
  const items =
    factor.source === 'item' ? calendarItems.filter(({ id }) => factor.keys.includes(id)) : [];
  const outcomeName = METRIC_NAMES[METRIC_BY_OUTCOME[variableB]];
  const effectText = describeEffect(finding);

  return {
    ...figures,
    id: `${factor.source}-${variableA}-${variableB}`,
    statement: `Your ${outcomeName} tends to be ${effectText} ${describeCondition(finding, items)}`,
    effectText,
    unit: UNITS[variableB],
    factorKind: items[0]?.kind ?? factor.source,
    items: items.map(({ id, name }) => ({ id, name })),
  };
}
