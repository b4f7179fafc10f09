import { analyzeExperiment } from './analyzeExperiment.js';
import { drawSchedule } from './drawSchedule.js';
import { drawUniform } from '../../../dev/functions/seed/simulateDay.js';
import { simulateRecords } from '../../../test/support/simulateRecords.mjs';

const FOLLOW_UP_DAYS = [true, true, true];

function simulateResult({ seed = 0, effect, lagDays = seed % 4, editRecord = (record) => record }) {
  let drawCount = 0;
  const schedule = drawSchedule(() => drawUniform(seed, `${(drawCount += 1)}-block`));
  const records = simulateRecords({
    seed,
    schedule: [...schedule, ...FOLLOW_UP_DAYS],
    effect,
    lagDays,
  });
  const experiment = {
    itemId: 'magnesium',
    outcome: 'energy',
    startDate: records[0].date,
    schedule,
  };
  return analyzeExperiment(experiment, records.map(editRecord));
}

function measureVerdictShare(effect, verdict) {
  const results = Array.from({ length: 1000 }, (_, seed) => simulateResult({ seed, effect }));
  return results.filter((result) => result.verdict === verdict).length / results.length;
}

describe('analyzeExperiment', () => {
  it.each([
    [3, 'higher'],
    [-3, 'lower'],
  ])('calls an effect of %i %s, at its lag', (effect, verdict) => {
    expect(simulateResult({ effect, lagDays: 2 })).toMatchObject({ verdict, lagDays: 2 });
  });

  it('gives no estimate for 13 logged days', () => {
    const editRecord = (record, index) => ({ ...record, energy: index < 13 ? 3 : null });

    expect(simulateResult({ effect: 0, editRecord })).toEqual({
      verdict: 'tooFewDays',
      followedDayCount: 28,
    });
  });

  it('finds no clear difference in constant ratings', () => {
    const editRecord = (record) => ({ ...record, energy: 3 });

    expect(simulateResult({ effect: 0, editRecord }).verdict).toBe('unclear');
  });

  it('counts only the on days as followed if the item is taken daily', () => {
    const editRecord = (record) => ({ ...record, factors: { magnesium: true } });

    expect(simulateResult({ effect: 0, editRecord }).followedDayCount).toBe(14);
  });

  it('gives a false result to at most 6% of simulated users', () => {
    expect(1 - measureVerdictShare(0, 'unclear')).toBeLessThanOrEqual(0.06);
  });

  it('finds an effect of one point for at least 72% of simulated users', () => {
    expect(measureVerdictShare(1, 'higher')).toBeGreaterThanOrEqual(0.72);
  });
});
