import { createContext, use } from 'react';

/**
 * The device and vendor APIs that an entry point passes to `App`.
 *
 * @typedef {object} Services
 * @property {import('./firebase').FirebaseClients} firebase
 * @property {import('./network').NetworkService} network
 * @property {import('./crashReporter').CrashReporter} crashReporter
 * @property {import('./signIn').SignInService} signIn
 * @property {import('./billing').BillingService} billing
 * @property {import('./push').PushService} push
 * @property {import('./health').HealthService} health
 * @property {import('./watch').WatchService} watch
 * @property {import('./alarmSound').AlarmSoundService} alarmSound
 * @property {import('./audio').AudioService} audio
 * @property {import('./photos').PhotoService} photos
 * @property {import('./mediaFiles').MediaFileService} mediaFiles
 * @property {import('./exportFiles').ExportFileService} exportFiles
 * @property {import('./deviceLock').DeviceLockService} deviceLock
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return use(ServicesContext);
}
