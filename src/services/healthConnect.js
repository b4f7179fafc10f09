import { requireNativeModule } from 'expo';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';
import { HEALTH_TYPES } from '@morrow/functions/domain/healthSamples';

const STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const ASLEEP_STAGES = ['SLEEPING', 'LIGHT', 'DEEP', 'REM'].map((name) => SleepStageType[name]);

/** A type is read from Health Connect's aggregate if it has a suitable one, or else from records. */
const RECORDS = {
  sleep_minutes: { recordType: 'SleepSession' },
  steps: { recordType: 'Steps', selectAggregate: (result) => result.COUNT_TOTAL },
  active_kcal: {
    recordType: 'ActiveCaloriesBurned',
    selectAggregate: (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
  },
  heart_rate: { recordType: 'HeartRate', selectAggregate: (result) => result.BPM_AVG },
  resting_hr: { recordType: 'RestingHeartRate', selectAggregate: (result) => result.BPM_AVG },
  hrv_ms: {
    recordType: 'HeartRateVariabilityRmssd',
    reduceRecords: (records) =>
      records.reduce((sum, record) => sum + record.heartRateVariabilityMillis, 0) / records.length,
  },
  weight_kg: {
    recordType: 'Weight',
    reduceRecords: (records) => records.at(-1).weight.inKilograms,
  },
};

const PERMISSIONS = [
  ...Object.values(RECORDS).map(({ recordType }) => recordType),
  'BackgroundAccessPermission',
].map((recordType) => ({ accessType: 'read', recordType }));

function buildTimeRangeFilter({ start, end }) {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
}

/** Resolves to whether Health Connect is installed and its client is ready. */
async function initializeClient() {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function getAccess() {
  if (!(await initializeClient())) return { isAvailable: false, readableTypes: [] };

  const grantedRecordTypes = (await getGrantedPermissions()).map(({ recordType }) => recordType);
  const isReadable = (type) => grantedRecordTypes.includes(RECORDS[type].recordType);
  return { isAvailable: true, readableTypes: HEALTH_TYPES.filter(isReadable) };
}

async function readAllRecords(recordType, range) {
  const options = { timeRangeFilter: buildTimeRangeFilter(range), ascendingOrder: true };
  let page = await readRecords(recordType, options);
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(recordType, { ...options, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

async function readValue(type, range) {
  const { recordType, selectAggregate, reduceRecords } = RECORDS[type];
  if (reduceRecords) {
    const records = await readAllRecords(recordType, range);
    return records.length > 0 ? reduceRecords(records) : undefined;
  }
  const result = await aggregateRecord({
    recordType,
    timeRangeFilter: buildTimeRangeFilter(range),
  });
  // The library reports a missing aggregate as 0.
  return result.dataOrigins.length > 0 ? selectAggregate(result) : undefined;
}

/** A session without known stages counts as asleep throughout. */
function convertSleepSession({ startTime, endTime, stages, metadata }) {
  const knownStages = stages.filter(({ stage }) => stage !== SleepStageType.UNKNOWN);
  const wholeSession = { startTime, endTime, stage: SleepStageType.SLEEPING };
  return (knownStages.length > 0 ? knownStages : [wholeSession]).map((interval) => ({
    start: interval.startTime,
    end: interval.endTime,
    stage: ASLEEP_STAGES.includes(interval.stage) ? 'asleep' : 'awake',
    source: metadata.dataOrigin,
  }));
}

async function readDeletions(type, { cursor }) {
  const request = cursor ? { changesToken: cursor } : { recordTypes: [RECORDS[type].recordType] };
  let page = await getChanges(request);
  if (page.changesTokenExpired) return readDeletions(type, {});

  let hasDeletions = page.deletionChanges.length > 0;
  while (page.hasMore) {
    page = await getChanges({ changesToken: page.nextChangesToken });
    hasDeletions ||= page.deletionChanges.length > 0;
  }
  return { hasDeletions, cursor: page.nextChangesToken };
}

function addRationaleListener(listener) {
  const rationaleModule = requireNativeModule('HealthRationale');
  const reportRequest = () => rationaleModule.consumeRequest() && listener();
  const subscription = rationaleModule.addListener('onRequest', reportRequest);
  reportRequest();
  return () => subscription.remove();
}

/** @returns {import('./health').HealthService} */
export function createHealthConnectService() {
  return {
    hrvMethod: 'rmssd',
    getAccess,
    requestPermission: () => requestPermission(PERMISSIONS),
    openSettings: async () =>
      (await initializeClient()) ? openHealthConnectSettings() : Linking.openURL(STORE_URL),
    readValue,
    readSleepIntervals: async (range) =>
      (await readAllRecords(RECORDS.sleep_minutes.recordType, range)).flatMap(convertSleepSession),
    readDeletions,
    addRationaleListener,
  };
}
