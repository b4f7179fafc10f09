import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryCategorySamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { HEALTH_TYPES } from '@morrow/functions/domain/healthSamples';

const HEALTH_APP_URL = 'x-apple-health://';
const MILLISECONDS_PER_MINUTE = 60_000;
const NO_LIMIT = 0;

const SUM = { option: 'cumulativeSum', field: 'sumQuantity' };
const AVERAGE = { option: 'discreteAverage', field: 'averageQuantity' };
const LATEST = { option: 'mostRecent', field: 'mostRecentQuantity' };

const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';

function defineQuantity(name, unit, statistic) {
  return { identifier: `HKQuantityTypeIdentifier${name}`, unit, statistic };
}

const QUANTITIES = {
  steps: defineQuantity('StepCount', 'count', SUM),
  active_kcal: defineQuantity('ActiveEnergyBurned', 'kcal', SUM),
  heart_rate: defineQuantity('HeartRate', 'count/min', AVERAGE),
  resting_hr: defineQuantity('RestingHeartRate', 'count/min', AVERAGE),
  hrv_ms: defineQuantity('HeartRateVariabilitySDNN', 'ms', AVERAGE),
  weight_kg: defineQuantity('BodyMass', 'kg', LATEST),
};

const PERMISSIONS = {
  toRead: [SLEEP_IDENTIFIER, ...Object.values(QUANTITIES).map(({ identifier }) => identifier)],
};

function convertSleepStage(value) {
  if (value === CategoryValueSleepAnalysis.inBed) return 'inBed';
  return value === CategoryValueSleepAnalysis.awake ? 'awake' : 'asleep';
}

async function getAccess() {
  if (!isHealthDataAvailable()) return { isAvailable: false, readableTypes: [] };

  const requestStatus = await getRequestStatusForAuthorization(PERMISSIONS);
  const isRequested = requestStatus === AuthorizationRequestStatus.unnecessary;
  return { isAvailable: true, readableTypes: isRequested ? HEALTH_TYPES : [] };
}

/** A collection query merges overlapping sources, and splits a sample that spans two intervals. */
async function readValue(type, { start, end }) {
  const { identifier, unit, statistic } = QUANTITIES[type];
  const intervals = await queryStatisticsCollectionForQuantity(
    identifier,
    [statistic.option],
    start,
    { minute: (end - start) / MILLISECONDS_PER_MINUTE },
    { unit, filter: { date: { startDate: start, endDate: end } } },
  );
  const interval = intervals.find(({ startDate }) => startDate.getTime() === start.getTime());
  return interval?.[statistic.field]?.quantity;
}

async function readSleepIntervals({ start, end }) {
  const samples = await queryCategorySamples(SLEEP_IDENTIFIER, {
    limit: NO_LIMIT,
    filter: { date: { startDate: start, endDate: end } },
  });
  return samples.map(({ startDate, endDate, value, sourceRevision }) => ({
    start: startDate.toISOString(),
    end: endDate.toISOString(),
    stage: convertSleepStage(value),
    source: sourceRevision.source.bundleIdentifier,
  }));
}

async function readDeletions(type, { cursor, start }) {
  const options = { anchor: cursor, limit: NO_LIMIT, filter: { date: { startDate: start } } };
  const quantity = QUANTITIES[type];
  const { deletedSamples, newAnchor } = await (quantity
    ? queryQuantitySamplesWithAnchor(quantity.identifier, { ...options, unit: quantity.unit })
    : queryCategorySamplesWithAnchor(SLEEP_IDENTIFIER, options));
  return { hasDeletions: deletedSamples.length > 0, cursor: newAnchor };
}

/** @returns {import('./health').HealthService} */
export function createHealthKitService() {
  return {
    hrvMethod: 'sdnn',
    getAccess,
    requestPermission: () => requestAuthorization(PERMISSIONS),
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
    readValue,
    readSleepIntervals,
    readDeletions,
    // HealthKit shows NSHealthShareUsageDescription itself, and never opens the app.
    addRationaleListener: () => () => {},
  };
}
