import { estimateEffect } from './estimateEffect.js';
import { findDiscoveryThreshold } from './findDiscoveryThreshold.js';

describe('estimateEffect', () => {
  // Student's sleep data (1908), for which the pooled t-test gives p = 0.07919.
  const values = [
    [0.7, -1.6, -0.2, -1.2, -0.1, 3.4, 3.7, 0.8, 0, 2],
    [1.9, 0.8, 1.1, 0.1, -0.1, 4.4, 5.5, 1.6, 4.6, 3.4],
  ].flat();
  const buildSample = (intervalDays) =>
    values.map((value, index) => ({ value, dayIndex: index * intervalDays, isOn: index >= 10 }));

  it('equals the pooled t-test without autocorrelation', () => {
    expect(estimateEffect(buildSample(1), { autocorrelation: 0 })).toMatchObject({
      coefficient: expect.closeTo(1.58),
      degreesOfFreedom: 18,
      pValue: expect.closeTo(0.07919, 3),
    });
  });

  it('treats days that are far apart as independent', () => {
    expect(estimateEffect(buildSample(60), { autocorrelation: 0.8 }).pValue).toBeCloseTo(
      0.07919,
      3,
    );
  });
});

describe('findDiscoveryThreshold', () => {
  it('accepts every p-value up to the largest that is within its rank limit', () => {
    expect(findDiscoveryThreshold([0.9, 0.035, 0.02, 0.03], 0.05)).toBe(0.035);
  });

  it('accepts none if a small p-value is to be expected among the tests', () => {
    expect(findDiscoveryThreshold([0.02, 0.4, 0.6, 0.9], 0.05)).toBe(-Infinity);
  });
});
