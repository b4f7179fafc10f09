import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createNetworkService } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it('reads the connection again when the app returns to the foreground', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  createNetworkService().addConnectionListener(listener);
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await reportAppState('active');

  expect(listener).toHaveBeenLastCalledWith(true);
});
