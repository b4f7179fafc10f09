import { studentt } from 'jstat';
import { TYPICAL_AUTOCORRELATION } from '../insights/statistics/estimateAutocorrelation.js';
import { estimateEffect } from '../insights/statistics/estimateEffect.js';
import {
  buildSample,
  getDayIndex,
  listBehaviorLags,
  listOutcomeDays,
  splitSample,
} from '../insights/statistics/laggedSamples.js';

const SIGNIFICANCE_LEVEL = 0.05;
const MIN_GROUP_SIZE = 7;

function compareAtLag(exposure, outcomeDays, lagDays) {
  const sample = buildSample(exposure, outcomeDays, lagDays);
  const { n, ...groups } = splitSample(sample);
  if (n < MIN_GROUP_SIZE) return [];

  // Four weeks are too few to estimate the user's own autocorrelation.
  const estimate = estimateEffect(sample, { autocorrelation: TYPICAL_AUTOCORRELATION });
  return { lagDays, estimate, ...groups };
}

function computeRange({ coefficient, standardError, degreesOfFreedom }, significanceLevel) {
  const margin = standardError * studentt.inv(1 - significanceLevel / 2, degreesOfFreedom);
  return [coefficient - margin, coefficient + margin];
}

function getVerdict([low, high]) {
  if (low > 0) return 'higher';
  return high < 0 ? 'lower' : 'unclear';
}

/**
 * Compares the days as they were assigned, not as they were followed: only the assignment is
 * random. The range has a Bonferroni correction for choosing the most significant lag.
 *
 * @param {import('../domain/experiments.js').Experiment} experiment
 * @param {import('../insights/dailyRecords.js').DailyRecord[]} records In ascending order of date.
 * @returns {import('../domain/experiments.js').ExperimentResult}
 */
export function analyzeExperiment({ itemId, outcome, startDate, schedule }, records) {
  const exposure = new Map(schedule.map((isOn, index) => [getDayIndex(startDate) + index, isOn]));
  const doneDayIndexes = records
    .filter(({ factors }) => factors[itemId])
    .map(({ date }) => getDayIndex(date));
  const followedDayCount = [...exposure].filter(
    ([dayIndex, isOn]) => doneDayIndexes.includes(dayIndex) === isOn,
  ).length;

  const lags = listBehaviorLags(outcome);
  const outcomeDays = listOutcomeDays(records, outcome);
  const [bestComparison] = lags
    .flatMap((lagDays) => compareAtLag(exposure, outcomeDays, lagDays))
    .sort((first, second) => first.estimate.pValue - second.estimate.pValue);
  if (!bestComparison) return { verdict: 'tooFewDays', followedDayCount };

  const { estimate, ...comparison } = bestComparison;
  const range = computeRange(estimate, SIGNIFICANCE_LEVEL / lags.length);
  const difference = estimate.coefficient;
  return { ...comparison, verdict: getVerdict(range), difference, range, followedDayCount };
}
