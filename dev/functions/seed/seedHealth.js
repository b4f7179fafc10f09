import { HEALTH_TYPE_BY_METRIC } from '@morrow/functions/domain/metrics';
import { syncHealth } from '@morrow/functions/health/syncHealth';

export async function seedHealth(dependencies, { uid, days, timeZone, now }) {
  const readings = days.flatMap((day) =>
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
