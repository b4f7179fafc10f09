import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/services/ServicesContext';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { useUser } from '@/shared/hooks/useUser';
import { useSession } from '@/storage/SessionContext';
import { enqueueReadings } from '../services/enqueueReadings';
import { runHealthSync } from '../services/runHealthSync';

const SYNC_RESULT_KEY = ['healthSyncResult'];

/** @returns {import('../services/runHealthSync').SyncResult | undefined} The latest result. */
export function useSyncResult() {
  return useQuery({ queryKey: SYNC_RESULT_KEY, queryFn: skipToken }).data;
}

/** Returns a function that syncs through the write queue, and resolves to the SyncResult. */
export function useStartSync() {
  const { health } = useServices();
  const { uid, cache, writeQueue } = useSession();
  const { healthLinked } = useUser();

  return async function startSync({ isResync }) {
    const syncResult = await runHealthSync({
      health,
      uid,
      isResync,
      isAccountLinked: healthLinked,
      sendReadings: (body) => enqueueReadings(writeQueue, body),
    });
    cache.queryClient.setQueryData(SYNC_RESULT_KEY, syncResult);
    return syncResult;
  };
}

/** Syncs when the app opens and each time it returns to the foreground. */
export function useHealthSync() {
  const { crashReporter } = useServices();
  const startSync = useStartSync();
  useForegroundEffect(() => startSync({ isResync: false }).catch(crashReporter.reportError));
}
