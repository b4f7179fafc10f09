import { mean } from 'jstat';
import { estimateAutocorrelation } from '../statistics/estimateAutocorrelation.js';
import { estimateEffect } from '../statistics/estimateEffect.js';
import {
  ALL_LAGS,
  buildSample,
  listBehaviorLags,
  splitSample,
} from '../statistics/laggedSamples.js';

export const MIN_GROUP_SIZE = 10;
const MIN_RELATIVE_EFFECT = 0.1;
const FLOAT_TOLERANCE = 1e-9;

function isConstant(elements, getValue) {
  return elements.every((element) => getValue(element) === getValue(elements[0]));
}

function isAlternating(exposure) {
  const getPhase = (dayIndex) => (dayIndex + Number(exposure.get(dayIndex))) % 2;
  return isConstant([...exposure.keys()], getPhase);
}

function listLags({ source, exposure }, outcome) {
  if (source === outcome) return [];
  if (source === 'weekday') return [0];

  const lags = source === 'sleep' ? ALL_LAGS : listBehaviorLags(outcome);
  // Every lag of a strictly alternating schedule splits the days into the same two groups.
  return isAlternating(exposure) ? lags.slice(0, 1) : lags;
}

/** Returns the p-value of `effect` after allowing for weekends and autocorrelation. */
function testEffect(factor, sample, effect) {
  const covariates = [];
  if (factor.source !== 'weekday' && !isConstant(sample, (day) => day.isWeekend)) {
    const isCollinear = isConstant(sample, (day) => day.isOn === day.isWeekend);
    if (isCollinear) return 1;
    covariates.push(sample.map((day) => Number(day.isWeekend)));
  }

  const autocorrelation = estimateAutocorrelation(sample);
  const { coefficient, pValue } = estimateEffect(sample, { autocorrelation, covariates });
  // An adjusted estimate of the opposite sign is no evidence for the effect that is shown.
  return coefficient * effect > 0 ? pValue : 1;
}

/**
 * Compares the outcome on the factor's on and off days, at each lag that has enough of both. An
 * effect that is too small to report has a `pValue` of 1, so it still counts as a test.
 */
export function comparePair(factor, outcome, outcomeDays) {
  const outcomeMean = mean(outcomeDays.map((day) => day.value));

  return listLags(factor, outcome).flatMap((lagDays) => {
    const sample = buildSample(factor.exposure, outcomeDays, lagDays);
    const groups = splitSample(sample);
    if (groups.n < MIN_GROUP_SIZE) return [];

    const effect = mean(groups.onValues) - mean(groups.offValues);
    const isReportable = Math.abs(effect) / outcomeMean >= MIN_RELATIVE_EFFECT - FLOAT_TOLERANCE;
    const pValue = isReportable ? testEffect(factor, sample, effect) : 1;
    return { lagDays, effect, isReportable, pValue, ...groups };
  });
}
