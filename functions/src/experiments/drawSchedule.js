import { EXPERIMENT_DAY_COUNT } from '../domain/experiments.js';

const BALANCED_BLOCKS = [
  [true, true, false, false],
  [true, false, true, false],
  [true, false, false, true],
  [false, true, true, false],
  [false, true, false, true],
  [false, false, true, true],
];

/**
 * Returns on and off days by permuted-block randomization, which spreads a good or bad week evenly
 * over both groups. `drawUniform` returns a number in [0, 1).
 */
export function drawSchedule(drawUniform = Math.random) {
  const blockCount = EXPERIMENT_DAY_COUNT / BALANCED_BLOCKS[0].length;
  const drawBlock = () => BALANCED_BLOCKS[Math.floor(drawUniform() * BALANCED_BLOCKS.length)];
  return Array.from({ length: blockCount }, drawBlock).flat();
}
