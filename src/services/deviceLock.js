import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/**
 * @typedef {object} DeviceLockService
 * @property {(promptMessage: string) => Promise<'success' | 'failure' | 'unavailable'>} authenticate
 *   Asks for biometrics or the passcode. `unavailable` means that the device has neither.
 * @property {() => Promise<void>} hidePreview Hides the app's content in the app switcher.
 * @property {() => Promise<void>} showPreview
 */

const MAX_BLUR_INTENSITY = 1;

/** @returns {DeviceLockService} */
export function createDeviceLockService() {
  return {
    async authenticate(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
      return (await authenticateAsync({ promptMessage })).success ? 'success' : 'failure';
    },
    ...Platform.select({
      ios: {
        hidePreview: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        showPreview: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
      },
      android: {
        hidePreview: () => ScreenCapture.preventScreenCaptureAsync(),
        showPreview: () => ScreenCapture.allowScreenCaptureAsync(),
      },
    }),
  };
}
