import { addDays } from '@morrow/functions/domain/dates';
import { drawUniform } from '../../dev/functions/seed/simulateDay.js';

const MISSING_RATE = 0.15;

function drawNormal(seed, name) {
  const radius = Math.sqrt(-2 * Math.log(1 - drawUniform(seed, `${name}-radius`)));
  return radius * Math.cos(2 * Math.PI * drawUniform(seed, `${name}-angle`));
}

/**
 * Returns the DailyRecords of a person whose energy is AR(1) noise, and `effect` points higher
 * `lagDays` after each on day of `schedule`.
 */
export function simulateRecords({ seed, schedule, effect, lagDays }) {
  const autocorrelation = 0.3 + 0.2 * drawUniform(seed, 'autocorrelation');
  const deviation = 0.6 + 0.3 * drawUniform(seed, 'deviation');
  let noise = drawNormal(seed, 'initial');

  return schedule.map((magnesium, index) => {
    noise = autocorrelation * noise + Math.sqrt(1 - autocorrelation ** 2) * drawNormal(seed, index);
    const level = 3 + deviation * noise + (schedule[index - lagDays] ? effect : -effect) / 2;
    const isMissing = drawUniform(seed, `${index}-missing`) < MISSING_RATE;
    const energy = isMissing ? null : Math.min(5, Math.max(1, Math.round(level)));
    return { date: addDays('2027-01-04', index), energy, factors: { magnesium } };
  });
}
