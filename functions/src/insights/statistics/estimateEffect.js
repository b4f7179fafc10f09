import { studentt } from 'jstat';
import { inverse, Matrix } from 'ml-matrix';

/**
 * @typedef {object} EffectEstimate
 * @property {number} coefficient On minus off.
 * @property {number} standardError
 * @property {number} degreesOfFreedom
 * @property {number} pValue Two-sided.
 */

/** The variance of rounding to an integer. It keeps the test finite on noise-free data. */
const ROUNDING_VARIANCE = 1 / 12;

/**
 * Returns the Prais-Winsten transform, which subtracts from each day what the previous one predicts
 * so that AR(1) errors become independent. Across a gap of k days the correlation is ρ^k.
 */
function createDecorrelator(sample, autocorrelation) {
  const correlations = sample.map((day, index) =>
    index === 0 ? 0 : autocorrelation ** (day.dayIndex - sample[index - 1].dayIndex),
  );

  return (values) =>
    correlations.map(
      (correlation, index) =>
        (values[index] - correlation * (values[index - 1] ?? 0)) / Math.sqrt(1 - correlation ** 2),
    );
}

/** Fits `response` by ordinary least squares, and returns the estimate for the first predictor. */
function fitLeastSquares(predictors, response) {
  const lastIndex = predictors.length - 1;
  const responseIndex = predictors.length;
  const crossProducts = new Matrix([...predictors, response]).mmulByTranspose();
  const inverseGram = inverse(crossProducts.subMatrix(0, lastIndex, 0, lastIndex));
  const responseProducts = crossProducts.subMatrix(0, lastIndex, responseIndex, responseIndex);
  const coefficients = inverseGram.mmul(responseProducts);

  const residualSumOfSquares =
    crossProducts.get(responseIndex, responseIndex) - coefficients.dot(responseProducts);
  const degreesOfFreedom = response.length - predictors.length;
  const residualVariance = (residualSumOfSquares + ROUNDING_VARIANCE) / degreesOfFreedom;
  return {
    coefficient: coefficients.get(0, 0),
    standardError: Math.sqrt(residualVariance * inverseGram.get(0, 0)),
    degreesOfFreedom,
  };
}

/**
 * Regresses the outcome on the factor, with AR(1) errors.
 *
 * @param {import('./laggedSamples.js').Sample} sample Holds both on and off days.
 * @param {object} model
 * @param {number} model.autocorrelation
 * @param {number[][]} [model.covariates] Further predictors, each with one value per day.
 * @returns {EffectEstimate}
 */
export function estimateEffect(sample, { autocorrelation, covariates = [] }) {
  const predictors = [sample.map((day) => Number(day.isOn)), sample.map(() => 1), ...covariates];
  const response = sample.map((day) => day.value);
  const decorrelate = createDecorrelator(sample, autocorrelation);

  const fit = fitLeastSquares(predictors.map(decorrelate), decorrelate(response));
  const tStatistic = Math.abs(fit.coefficient) / fit.standardError;
  return { ...fit, pValue: 2 * studentt.cdf(-tStatistic, fit.degreesOfFreedom) };
}
