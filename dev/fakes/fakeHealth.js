import { createStore } from 'zustand';
import { getDeviceDate, getDeviceTimeZone } from '@/shared/utils/device';
import { listDates } from '@morrow/functions/domain/dates';
import { HEALTH_TYPES } from '@morrow/functions/domain/healthSamples';
import { HEALTH_TYPE_BY_METRIC } from '@morrow/functions/domain/metrics';
import { getInstant } from '@morrow/functions/domain/timeZones';
import { simulateDay } from '../functions/seed/simulateDay';

const WAKE_TIME = '06:45';

const READABLE_TYPES = {
  granted: HEALTH_TYPES,
  partial: ['steps', 'active_kcal'],
  denied: [],
  unavailable: [],
};

const METRIC_BY_HEALTH_TYPE = Object.fromEntries(
  Object.entries(HEALTH_TYPE_BY_METRIC).map(([metric, type]) => [type, metric]),
);

function listRangeDates({ start, end }) {
  return listDates(getDeviceDate(start), getDeviceDate(end - 1));
}

/**
 * Returns a HealthService that holds the seed's simulated person. `access`, a key of READABLE_TYPES,
 * applies once `isRequested` is true. `readOutcome` is `data`, `empty` or `failure`. `overrides`
 * replaces figures, as in `{ '2027-01-08': { steps: 9100 } }`, where null is a deletion.
 */
export function createFakeHealth() {
  const store = createStore(() => ({
    isRequested: false,
    access: 'granted',
    readOutcome: 'data',
    overrides: {},
    rationaleRequestCount: 0,
  }));

  function readMetric(metric, date) {
    const { readOutcome, overrides } = store.getState();
    if (readOutcome === 'failure') throw new Error('Simulated health store failure');
    if (readOutcome === 'empty') return undefined;
    return { ...simulateDay(date), ...overrides[date] }[metric] ?? undefined;
  }

  function listSleepIntervals(date) {
    const sleepMinutes = readMetric('sleepMinutes', date);
    if (!sleepMinutes) return [];

    const end = getInstant(date, WAKE_TIME, getDeviceTimeZone());
    const start = new Date(end - sleepMinutes * 60_000);
    return [
      { start: start.toISOString(), end: end.toISOString(), stage: 'asleep', source: 'watch' },
    ];
  }

  return {
    store,
    hrvMethod: 'sdnn',
    async getAccess() {
      const { access, isRequested } = store.getState();
      const readableTypes = isRequested ? READABLE_TYPES[access] : [];
      return { isAvailable: access !== 'unavailable', readableTypes };
    },
    requestPermission: async () => store.setState({ isRequested: true }),
    openSettings: async () => store.setState({ access: 'granted' }),
    readValue: async (type, range) =>
      listRangeDates(range)
        .map((date) => readMetric(METRIC_BY_HEALTH_TYPE[type], date))
        .findLast(Number.isFinite),
    readSleepIntervals: async (range) => listRangeDates(range).flatMap(listSleepIntervals),
    async readDeletions(type, { cursor = '' }) {
      const deletedDates = Object.entries(store.getState().overrides)
        .filter(([, figures]) => figures[METRIC_BY_HEALTH_TYPE[type]] === null)
        .map(([date]) => date);
      const hasDeletions = deletedDates.some((date) => !cursor.includes(date));
      return { hasDeletions, cursor: deletedDates.join() };
    },
    addRationaleListener: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.rationaleRequestCount > previousState.rationaleRequestCount) listener();
      }),
  };
}
