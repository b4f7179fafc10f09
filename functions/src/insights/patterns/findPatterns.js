import { comparePair } from './comparePair.js';
import { listFactors } from './listFactors.js';
import { isOvernightOutcome, MIN_PATTERN_DAY_COUNT, OUTCOMES } from '../../domain/insights.js';
import { countLoggedDays } from '../dailyRecords.js';
import { findDiscoveryThreshold } from '../statistics/findDiscoveryThreshold.js';
import { listOutcomeDays } from '../statistics/laggedSamples.js';

/** Their sum approximates the share of users with no real pattern who are shown one. */
const FALSE_DISCOVERY_RATES = { itemRatings: 0.036, tags: 0.01, other: 0.01 };

function getTestFamily({ source }, outcome) {
  if (source === 'tag') return 'tags';
  return source === 'item' && !isOvernightOutcome(outcome) ? 'itemRatings' : 'other';
}

function getConfidence(n) {
  if (n >= 30) return 'high';
  return n >= 15 ? 'medium' : 'low';
}

function compareAllPairs(records) {
  const factors = listFactors(records);
  return OUTCOMES.flatMap((outcome) => {
    const outcomeDays = listOutcomeDays(records, outcome);
    return factors.map((factor) => ({
      factor,
      outcome,
      comparisons: comparePair(factor, outcome, outcomeDays),
    }));
  });
}

/** Returns the most significant lag that is reportable, and the smallest lag on a tie. */
function selectBestLag({ comparisons }) {
  return comparisons
    .filter(({ isReportable }) => isReportable)
    .sort((first, second) => first.pValue - second.pValue)[0];
}

function findFamilyPatterns(pairs, falseDiscoveryRate) {
  const pValues = pairs.flatMap(({ comparisons }) => comparisons.map(({ pValue }) => pValue));
  const maxPValue = findDiscoveryThreshold(pValues, falseDiscoveryRate);

  return pairs.flatMap((pair) => {
    const comparison = selectBestLag(pair);
    if (!comparison) return [];

    const { isReportable, ...figures } = comparison;
    const { exposure, ...factor } = pair.factor;
    return {
      ...figures,
      factor,
      variableA: factor.keys[0],
      variableB: pair.outcome,
      confidence: getConfidence(comparison.n),
      isSignificant: comparison.pValue <= maxPValue,
    };
  });
}

/**
 * Returns every pair of factor and outcome with enough days and a large enough effect, at its best
 * lag. `isSignificant` marks those that are unlikely to be chance. docs/insights.md has the method.
 *
 * @param {import('../dailyRecords.js').DailyRecord[]} dailyRecords In any order.
 */
export function findPatterns(dailyRecords) {
  if (countLoggedDays(dailyRecords) < MIN_PATTERN_DAY_COUNT) return [];

  const pairs = compareAllPairs(
    dailyRecords.toSorted((first, second) => (first.date < second.date ? -1 : 1)),
  );
  return Object.entries(FALSE_DISCOVERY_RATES).flatMap(([family, falseDiscoveryRate]) =>
    findFamilyPatterns(
      pairs.filter(({ factor, outcome }) => getTestFamily(factor, outcome) === family),
      falseDiscoveryRate,
    ),
  );
}
