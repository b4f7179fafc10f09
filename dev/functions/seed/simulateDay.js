import { addDays, countDaysBetween, getWeekday } from '@morrow/functions/domain/dates';

/** Returns a pseudo-random number from 0 to 1 that depends only on `date` and `name`. */
export function drawUniform(date, name) {
  let hash = 2166136261;
  for (const character of `${date}/${name}`) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}

function drawNoise(date, name, amplitude) {
  return (drawUniform(date, `${name}-1`) - drawUniform(date, `${name}-2`)) * amplitude;
}

function clampRating(value) {
  return Math.min(5, Math.max(1, Math.round(value)));
}

function simulateBehavior(date) {
  const isWeekend = [0, 6].includes(getWeekday(date));
  return {
    isWeekend,
    tookMagnesium: drawUniform(date, 'magnesium') < 0.55,
    hadDaylight: drawUniform(date, 'daylight') < 0.65,
    didExercise: drawUniform(date, 'exercise') < 0.45,
    hadAlcohol: drawUniform(date, 'alcohol') < 0.25,
    hadLateScreenTime: drawUniform(date, 'screen') < (isWeekend ? 0.15 : 0.35),
  };
}

/**
 * Returns one date of a simulated person, the same on every call. Energy is higher the day after
 * magnesium, sleep is shorter after late screen time, and HRV is lower after alcohol.
 */
export function simulateDay(date) {
  const behavior = simulateBehavior(date);
  const previous = simulateBehavior(addDays(date, -1));
  const sleepMinutes = 440 - 70 * previous.hadLateScreenTime + drawNoise(date, 'sleep', 65);
  const steps = 7300 + 2200 * behavior.hadDaylight + drawNoise(date, 'steps', 3000);
  const seasonalWeight = Math.cos(countDaysBetween('2026-10-01', date) / 58);

  return {
    date,
    ...behavior,
    mood: clampRating(3.2 + 0.5 * behavior.didExercise + drawNoise(date, 'mood', 1.6)),
    energy: clampRating(2.7 + previous.tookMagnesium + drawNoise(date, 'energy', 1.3)),
    sleepMinutes: Math.round(sleepMinutes),
    steps: Math.round(steps),
    hrvMs: Math.round(52 - 9 * previous.hadAlcohol + drawNoise(date, 'hrv', 11)),
    restingHr: Math.round(57 + 3 * previous.hadAlcohol + drawNoise(date, 'resting', 4)),
    heartRate: Math.round(73 + drawNoise(date, 'heart', 6)),
    activeKcal: Math.round(steps * 0.04 + 180 * behavior.didExercise),
    weightKg: Number((74.3 + 1.4 * seasonalWeight + drawNoise(date, 'weight', 0.4)).toFixed(1)),
  };
}
