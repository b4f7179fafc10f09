import { Platform } from 'react-native';
import { createHealthConnectService } from './healthConnect';
import { createHealthKitService } from './healthKit';

/** @typedef {{ start: Date, end: Date }} TimeRange */

/**
 * Read-only access to the phone's health store. A `type` is a value of HEALTH_TYPES.
 *
 * @typedef {object} HealthService
 * @property {() => Promise<{ isAvailable: boolean, readableTypes: string[] }>} getAccess HealthKit
 *   hides a denial: once permission is requested every type is readable, and a denied one is empty.
 * @property {() => Promise<void>} requestPermission Requires `isAvailable`.
 * @property {() => Promise<void>} openSettings Opens the place where the user grants access or
 *   installs the store.
 * @property {(type: string, range: TimeRange) => Promise<number | undefined>} readValue Resolves to
 *   the total, average or latest value of any type but sleep; undefined if there is no data.
 * @property {(range: TimeRange) => Promise<import('@morrow/functions/domain/summarizeSleep').SleepInterval[]>} readSleepIntervals
 * @property {(type: string, options: { cursor?: string, start: Date }) => Promise<{ hasDeletions: boolean, cursor: string }>} readDeletions
 *   Reports whether a record was deleted since the call that returned `cursor`. Records before
 *   `start` may be ignored.
 * @property {'sdnn' | 'rmssd'} hrvMethod
 * @property {(listener: () => void) => () => void} addRationaleListener Reports that the store has
 *   opened the app to show its privacy policy. Returns a function that removes the listener.
 */

/** @returns {HealthService} */
export function createHealthService() {
  return Platform.OS === 'ios' ? createHealthKitService() : createHealthConnectService();
}
