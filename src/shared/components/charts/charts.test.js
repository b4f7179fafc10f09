import fc from 'fast-check';
import { addDays } from '@morrow/functions/domain/dates';
import { computeTicks, computeUsualRange, splitAtGaps } from './chartSeries';
import { layOutDots } from './layOutDots';

function buildPoints(values) {
  return values
    .map((value, index) => ({ date: addDays('2027-01-04', index), value }))
    .filter(({ value }) => value !== null);
}

describe('computeTicks', () => {
  it('encloses any values with two to seven whole ticks', () => {
    const values = fc.array(fc.double({ min: 0, max: 100_000, noNaN: true }), { minLength: 1 });

    fc.assert(
      fc.property(fc.oneof(values, fc.array(fc.nat(900), { minLength: 1 })), (numbers) => {
        const ticks = computeTicks(numbers, {});
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...numbers));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...numbers));
        expect(ticks.length >= 2 && ticks.length <= 7 && ticks.every(Number.isInteger)).toBe(true);
      }),
    );
  });

  it('puts sleep on whole hours', () => {
    expect(computeTicks([352, 475], { tickUnit: 60 })).toEqual([300, 360, 420, 480]);
  });
});

describe('computeUsualRange', () => {
  it('is the middle half of the values', () => {
    expect(computeUsualRange(buildPoints([9, 1, 2, 3, 4, 5, 6, 7, 8]))).toEqual([3, 7]);
  });

  it('is undefined before there is a week of values', () => {
    expect(computeUsualRange(buildPoints([1, 2, 3, 4, 5, 6]))).toBeUndefined();
  });
});

describe('splitAtGaps', () => {
  it('breaks the line at a missing day', () => {
    const segments = splitAtGaps(buildPoints([3, 4, null, 2]), 0);

    expect(segments.map((segment) => segment.length)).toEqual([2, 1]);
  });
});

describe('layOutDots', () => {
  it('gives each of up to 365 equal values its own dot inside the cell', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 365 }), (dotCount) => {
        const { dots } = layOutDots([Array(dotCount).fill(0)], { columnWidth: 100, rowHeight: 28 });

        expect(new Set(dots.map(({ x, y }) => `${x},${y}`)).size).toBe(dotCount);
        expect(dots.every(({ x, y }) => x > 0 && x < 100 && Math.abs(y) < 14)).toBe(true);
      }),
    );
  });
});
