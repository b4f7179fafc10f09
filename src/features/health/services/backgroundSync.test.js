import AsyncStorage from '@react-native-async-storage/async-storage';
import { defineTask } from 'expo-task-manager';
import { createApiClient } from '@/services/apiClient';
import { SIGNED_IN_UID_KEY } from '@/storage/storageKeys';
import { ApiError } from '@morrow/functions/domain/ApiError';
import { registerHealthSyncTask } from './backgroundSync';
import { linkDevice } from './syncState';
import { createFakeHealth } from '../../../../dev/fakes/fakeHealth';

jest.mock('@/services/apiClient');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}));

async function setUpTask() {
  await AsyncStorage.clear();
  await AsyncStorage.setItem(SIGNED_IN_UID_KEY, 'uid');
  await linkDevice('uid');
  const health = createFakeHealth();
  await health.requestPermission();
  const callRoute = jest.fn();
  createApiClient.mockReturnValue({ callRoute });

  registerHealthSyncTask({ health, crashReporter: { reportError: jest.fn() } });
  const [, runTask] = defineTask.mock.lastCall;
  const countUploads = () => callRoute.mock.calls.filter(([name]) => name === 'syncHealth').length;
  return { health, callRoute, runTask, countUploads };
}

describe('the background health sync', () => {
  it('uploads once when it runs twice within an hour', async () => {
    const { runTask, countUploads } = await setUpTask();

    await runTask();
    await runTask();

    expect(countUploads()).toBe(1);
  });

  it('uploads nothing when the store is locked', async () => {
    const { health, runTask, countUploads } = await setUpTask();
    health.store.setState({ readOutcome: 'failure' });

    await runTask();

    expect(countUploads()).toBe(0);
  });

  it('uploads nothing after consent is withdrawn', async () => {
    const { callRoute, runTask, countUploads } = await setUpTask();
    callRoute.mockRejectedValue(new ApiError(403, 'consent_required', 'Consent is missing'));

    await runTask();

    expect(countUploads()).toBe(0);
  });

  it('makes no request when no user is signed in', async () => {
    const { callRoute, runTask } = await setUpTask();
    await AsyncStorage.removeItem(SIGNED_IN_UID_KEY);

    await runTask();

    expect(callRoute).not.toHaveBeenCalled();
  });
});
