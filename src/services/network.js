import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

/**
 * @typedef {object} NetworkService
 * @property {(listener: (isOnline: boolean) => void) => () => void} addConnectionListener Reports
 *   the current state, then every change. Returns a function that removes the listener.
 */

/** @returns {NetworkService} */
export function createNetworkService() {
  return {
    addConnectionListener(listener) {
      const reportState = ({ isConnected }) => listener(Boolean(isConnected));
      const readState = () => getNetworkStateAsync().then(reportState);
      const subscriptions = [
        addNetworkStateListener(reportState),
        // Android reports no connection while it blocks a background app, and no change afterwards.
        AppState.addEventListener('change', (state) => state === 'active' && readState()),
      ];
      readState();
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
