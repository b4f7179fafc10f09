/** The HealthSample type behind each daily figure that comes from the health store. */
export const HEALTH_TYPE_BY_METRIC = {
  sleepMinutes: 'sleep_minutes',
  steps: 'steps',
  hrvMs: 'hrv_ms',
  restingHr: 'resting_hr',
  heartRate: 'heart_rate',
  activeKcal: 'active_kcal',
  weightKg: 'weight_kg',
};

/**
 * One date's DailyLog fields (`mood`, `energy`, `intention`, `note`) and health values (the keys
 * of HEALTH_TYPE_BY_METRIC). A missing value is absent, never zero.
 *
 * @typedef {{ date: string, hrvMethod?: 'sdnn' | 'rmssd' } & Record<string, number | string>} DailyMetrics
 */

function readHealthValues(samples = {}) {
  const values = Object.entries(HEALTH_TYPE_BY_METRIC)
    .filter(([, type]) => samples[type])
    .map(([metric, type]) => [metric, samples[type].value]);
  if (samples.hrv_ms) values.push(['hrvMethod', samples.hrv_ms.method]);
  return Object.fromEntries(values);
}

/**
 * Joins two maps by date.
 *
 * @returns {DailyMetrics[]} The dates that have any data, in ascending order.
 */
export function joinDailyMetrics({ logsByDate, samplesByDate }) {
  return Object.keys({ ...logsByDate, ...samplesByDate })
    .sort()
    .map((date) => {
      const { mood, energy, intention, note } = logsByDate[date] ?? {};
      return { date, mood, energy, intention, note, ...readHealthValues(samplesByDate[date]) };
    });
}
