import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createApiClient } from '@/services/apiClient';
import { SIGNED_IN_UID_KEY } from '@/storage/storageKeys';
import { ApiError } from '@morrow/functions/domain/ApiError';
import { runHealthSync } from './runHealthSync';
import { loadSyncState } from './syncState';

const TASK_NAME = 'health-sync';
const MIN_INTERVAL_MINUTES = 60;
const MIN_INTERVAL_MS = MIN_INTERVAL_MINUTES * 60_000;

/** Calls the route directly: the write queue belongs to a session, which needs a mounted app. */
async function syncInBackground({ firebase, health }) {
  const uid = await AsyncStorage.getItem(SIGNED_IN_UID_KEY);
  const syncState = uid && (await loadSyncState(uid));
  if (!syncState || Date.now() - Date.parse(syncState.lastReadAt) < MIN_INTERVAL_MS) return;

  const api = createApiClient({ firebase, uid });
  // Throws without a subscription or consent, before any health value leaves the phone.
  await api.callRoute('checkAccess');
  await runHealthSync({ health, uid, sendReadings: (body) => api.callRoute('syncHealth', body) });
}

/** Call at the entry point's top level, as the system can run the task with no screen mounted. */
export function registerHealthSyncTask(services) {
  const { reportError } = services.crashReporter;

  defineTask(TASK_NAME, async () => {
    try {
      await syncInBackground(services);
      return BackgroundTaskResult.Success;
    } catch (error) {
      if (!(error instanceof ApiError)) reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(reportError);
}
