import { mean, sum, sumsqrd } from 'jstat';
import { splitSample } from './laggedSamples.js';

/** Daily ratings and health values typically correlate about this much with the day before. */
export const TYPICAL_AUTOCORRELATION = 0.3;
const PRIOR_WEIGHT_DAYS = 60;
const MAX_AUTOCORRELATION = 0.9;

function computeResiduals(sample) {
  const { onValues, offValues } = splitSample(sample);
  const [onMean, offMean] = [mean(onValues), mean(offValues)];
  return sample.map((day) => day.value - (day.isOn ? onMean : offMean));
}

/**
 * Returns the lag-1 autocorrelation of the residuals from the two group means. A few weeks give a
 * noisy estimate, so it is shrunk towards the typical value.
 */
export function estimateAutocorrelation(sample) {
  const residuals = computeResiduals(sample);
  const variance = sumsqrd(residuals) / sample.length;
  if (variance === 0) return TYPICAL_AUTOCORRELATION;

  const adjacentProducts = residuals
    .map((residual, index) => (residual * residuals[index - 1]) / variance)
    .filter((_, index) => sample[index - 1]?.dayIndex === sample[index].dayIndex - 1);
  const shrunkEstimate =
    (sum(adjacentProducts) + PRIOR_WEIGHT_DAYS * TYPICAL_AUTOCORRELATION) /
    (adjacentProducts.length + PRIOR_WEIGHT_DAYS);
  return Math.min(MAX_AUTOCORRELATION, Math.max(0, shrunkEstimate));
}
