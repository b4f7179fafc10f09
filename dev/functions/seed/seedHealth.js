import { HEALTH_TYPE_BY_METRIC } from '@morrow/functions/domain/metrics';
import { syncHealth } from '@morrow/functions/health/syncHealth';
import { drawUniform } from './simulateDay.js';

const STEP_STREAK_DAY_COUNT = 5;

/** Raises the latest step counts above the seeded goal, so that it has a streak on any date. */
function addStepStreak(days) {
  return days.map((day, index) => {
    if (index < days.length - STEP_STREAK_DAY_COUNT) return day;
    const minimumSteps = 8100 + Math.round(1500 * drawUniform(day.date, 'streak'));
    return { ...day, steps: Math.max(day.steps, minimumSteps) };
  });
}

export async function seedHealth(dependencies, { uid, days, timeZone, now }) {
  const readings = addStepStreak(days).flatMap((day) =>
    Object.entries(HEALTH_TYPE_BY_METRIC).map(([metric, type]) => ({
      type,
      date: day.date,
      value: day[metric],
      timeZone,
      method: type === 'hrv_ms' ? 'sdnn' : undefined,
    })),
  );
  const body = { deviceId: 'seed', readAt: now.toISOString(), timeZone, readings };
  await syncHealth(dependencies, { uid, body, now });
}
