import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { LOOPBACK_HOST } from './functions/emulators.js';

const ANDROID_EMULATOR_HOST_ALIAS = '10.0.2.2';

/** Returns the address at which this device reaches the machine that serves the bundle. */
export function getEmulatorHost() {
  const host = Constants.expoConfig.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  return host === LOOPBACK_HOST && Platform.OS === 'android' ? ANDROID_EMULATOR_HOST_ALIAS : host;
}
