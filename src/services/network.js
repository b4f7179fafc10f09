import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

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
      const subscription = addNetworkStateListener(reportState);
      getNetworkStateAsync().then(reportState);
      return () => subscription.remove();
    },
  };
}
