import fc from 'fast-check';
import { findPatterns } from './findPatterns.js';
import { drawUniform } from '../../../../dev/functions/seed/simulateDay.js';
import { SHUFFLED_SCHEDULE as SCHEDULE } from '../../../../test/support/insightFixtures.mjs';
import { simulateRecords } from '../../../../test/support/simulateRecords.mjs';
import { addDays } from '../../domain/dates.js';

const MONDAY = '2027-01-04';

function buildRecords(dayCount, buildRecord) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(MONDAY, index),
    ...buildRecord(index),
  }));
}

function buildMagnesiumRecords({ schedule = SCHEDULE, lagDays = 0 } = {}) {
  return buildRecords(schedule.length, (index) => ({
    energy: schedule[index - lagDays] ? 4 : 2,
    factors: { magnesium: schedule[index] },
  }));
}

function buildHalves(onCount, offCount) {
  return [...Array(onCount).fill(true), ...Array(offCount).fill(false)];
}

function findFactorPatterns(records, factorKey = 'magnesium') {
  return findPatterns(records).filter(({ variableA }) => variableA === factorKey);
}

describe('findPatterns', () => {
  it.each([0, 1, 2, 3])('finds an effect at a lag of %i days', (lagDays) => {
    expect(findFactorPatterns(buildMagnesiumRecords({ lagDays }))).toMatchObject([
      { variableB: 'energy', lagDays, effect: 2, isSignificant: true },
    ]);
  });

  it('returns nothing for 20 logged days', () => {
    expect(findPatterns(buildMagnesiumRecords({ schedule: buildHalves(10, 10) }))).toEqual([]);
  });

  it.each([
    [9, undefined],
    [10, 'low'],
    [14, 'low'],
    [15, 'medium'],
    [29, 'medium'],
    [30, 'high'],
  ])('rates a smaller group of %i days as %s', (onCount, expectedConfidence) => {
    const records = buildMagnesiumRecords({ schedule: buildHalves(onCount, 40) });

    expect(findFactorPatterns(records)[0]?.confidence).toBe(expectedConfidence);
  });

  it.each([
    [38, 0],
    [40, 1],
  ])('given an effect of %i on a mean of 400, reports %i patterns', (effect, expectedCount) => {
    const records = buildRecords(31, (index) => ({
      sleepMinutes: index === 0 ? null : 400 + (SCHEDULE[index - 1] ? effect : -effect) / 2,
      factors: { magnesium: SCHEDULE[index] },
    }));

    expect(findFactorPatterns(records)).toHaveLength(expectedCount);
  });

  it('counts lags in calendar days when dates are absent', () => {
    const schedule = [...SCHEDULE, ...SCHEDULE];
    const records = buildMagnesiumRecords({ schedule, lagDays: 2 }).filter(
      (_, index) => index % 5 !== 0,
    );

    expect(findFactorPatterns(records)).toMatchObject([{ lagDays: 2, effect: 2 }]);
  });

  it('leaves out the days on which the factor is unknown', () => {
    const records = [...buildMagnesiumRecords(), { date: '2027-03-01', energy: 5, factors: {} }];

    expect(findFactorPatterns(records)[0].offValues).toEqual(Array(15).fill(2));
  });

  it('does not test behavior against the sleep that preceded it', () => {
    const records = buildRecords(30, (index) => ({
      sleepMinutes: SCHEDULE[index] ? 480 : 360,
      factors: { magnesium: SCHEDULE[index] },
    }));

    expect(findFactorPatterns(records).filter(({ isSignificant }) => isSignificant)).toEqual([]);
  });

  it('does not mix SDNN with RMSSD', () => {
    const records = buildRecords(30, (index) => ({
      hrvMs: (index < 15 ? 40 : 65) + (index % 3),
      hrvMethod: index < 15 ? 'sdnn' : 'rmssd',
      factors: { magnesium: index >= 15 },
    }));

    expect(findPatterns(records)).toEqual([]);
  });

  it('reports items that are always taken together once', () => {
    const records = buildMagnesiumRecords().map(({ factors: { magnesium }, ...record }) => ({
      ...record,
      factors: { zinc: magnesium, magnesium },
    }));

    expect(findPatterns(records)).toMatchObject([{ factor: { keys: ['magnesium', 'zinc'] } }]);
  });

  it('does not credit a Monday to Friday item with the effect of the weekend', () => {
    const schedule = Array.from({ length: 70 }, (_, index) => index % 7 < 5);

    expect(findFactorPatterns(buildMagnesiumRecords({ schedule }))).toMatchObject([
      { isSignificant: false },
    ]);
  });

  it('splits steps at the median', () => {
    const records = buildRecords(30, (index) =>
      SCHEDULE[index] ? { steps: 11_000, mood: 4 } : { steps: 5000, mood: 3 },
    );

    expect(findFactorPatterns(records, 'steps')).toMatchObject([
      { variableB: 'mood', lagDays: 0, factor: { threshold: 8000 } },
    ]);
  });

  it('finds the effect of a journal tag', () => {
    const records = buildRecords(30, (index) => ({
      hrvMs: SCHEDULE[index - 1] ? 40 : 50,
      tags: { alcohol: SCHEDULE[index] },
    }));

    expect(findFactorPatterns(records, 'alcohol')).toMatchObject([
      { variableB: 'hrv', lagDays: 1, effect: -10, isSignificant: true },
    ]);
  });

  it('does not depend on the order of the records', () => {
    const records = buildMagnesiumRecords({ lagDays: 1 });

    expect(findPatterns(records.toReversed())).toEqual(findPatterns(records));
  });

  it('returns a p-value from 0 to 1 for any records', () => {
    const record = fc.record({
      mood: fc.option(fc.integer({ min: 1, max: 5 })),
      sleepMinutes: fc.option(fc.nat(900)),
      factors: fc.record({ magnesium: fc.option(fc.boolean()) }),
    });

    fc.assert(
      fc.property(fc.array(record, { minLength: 45 }), (days) => {
        const patterns = findPatterns(buildRecords(days.length, (index) => days[index]));
        return patterns.every(({ pValue }) => pValue >= 0 && pValue <= 1);
      }),
    );
  });
});

describe('findPatterns for 100 simulated users with 90 days', () => {
  function countUsersWithPattern(effect) {
    return Array.from({ length: 100 }, (_, seed) => {
      const schedule = Array.from(
        { length: 90 },
        (_, index) => drawUniform(seed, `${index}-dose`) < 0.5,
      );
      return findFactorPatterns(simulateRecords({ seed, schedule, effect, lagDays: seed % 4 }));
    }).filter((patterns) => patterns.some(({ isSignificant }) => isSignificant)).length;
  }

  it('shows at most 7 a pattern in noise', () => {
    expect(countUsersWithPattern(0)).toBeLessThanOrEqual(7);
  });

  it('finds an effect of one point for at least 88', () => {
    expect(countUsersWithPattern(1)).toBeGreaterThanOrEqual(88);
  });
});
