import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { SIGNED_IN_UID_KEY } from '@/storage/storageKeys';
import { HEALTH_TYPES, MAX_READINGS_PER_REQUEST } from '@morrow/functions/domain/healthSamples';
import { getLocalDate } from '@morrow/functions/domain/timeZones';
import { readHealthType } from './readHealthType';
import { linkDevice, loadSyncState, saveSyncState } from './syncState';

/**
 * @typedef {object} SyncResult
 * @property {boolean} isAvailable The phone has a health store.
 * @property {boolean} isLinked The user has connected it on this device.
 * @property {Record<string, 'data' | 'empty' | 'denied' | 'failed'>} outcomes By type, if linked.
 */

let latestSync = Promise.resolve();

async function attemptRead(health, readableTypes, options) {
  const { type, typeState } = options;
  if (!readableTypes.includes(type)) return { outcome: 'denied', readings: [], typeState };

  try {
    const result = await readHealthType(health, options);
    const hasData = result.readings.some(({ value }) => value !== null);
    return { ...result, outcome: hasData ? 'data' : 'empty' };
  } catch {
    // Expected on a locked phone and at a rate limit. The unchanged state repeats the read later.
    return { outcome: 'failed', readings: [], typeState };
  }
}

async function syncTypes({ health, uid, sendReadings, isAccountLinked, isResync }) {
  const { isAvailable, readableTypes } = await health.getAccess();
  if (isAccountLinked && readableTypes.length > 0) await linkDevice(uid);
  const syncState = await loadSyncState(uid);
  if (!syncState) return { isAvailable, isLinked: false, outcomes: {} };

  const { deviceId } = syncState;
  const readAt = new Date().toISOString();
  const timeZone = getDeviceTimeZone();
  const today = getLocalDate(readAt, timeZone);
  const readings = [];
  const types = {};
  const outcomes = {};
  for (const type of HEALTH_TYPES) {
    const options = { type, typeState: syncState.types[type], today, timeZone, isResync };
    const result = await attemptRead(health, readableTypes, options);
    readings.push(...result.readings);
    types[type] = result.typeState;
    outcomes[type] = result.outcome;
  }

  const isStillSignedIn = (await AsyncStorage.getItem(SIGNED_IN_UID_KEY)) === uid;
  if (isStillSignedIn) {
    for (let index = 0; index < readings.length; index += MAX_READINGS_PER_REQUEST) {
      const batch = readings.slice(index, index + MAX_READINGS_PER_REQUEST);
      await sendReadings({ deviceId, readAt, timeZone, readings: batch });
    }
    await saveSyncState(uid, { deviceId, lastReadAt: readAt, types });
  }
  return { isAvailable, isLinked: true, outcomes };
}

/**
 * Reads the health store and passes the result on. Syncs share stored state, so they run in turn.
 *
 * @param {object} options
 * @param {import('@/services/health').HealthService} options.health
 * @param {string} options.uid
 * @param {(body: object) => Promise<unknown>} options.sendReadings Takes a `syncHealth` request.
 * @param {boolean} [options.isAccountLinked] Links a device that already has the permission.
 * @param {boolean} [options.isResync] Reads all BACKFILL_DAY_COUNT dates again.
 * @returns {Promise<SyncResult>}
 */
export function runHealthSync(options) {
  const startSync = () => syncTypes(options);
  latestSync = latestSync.then(startSync, startSync);
  return latestSync;
}
