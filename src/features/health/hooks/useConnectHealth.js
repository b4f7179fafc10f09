import { useServices } from '@/services/ServicesContext';
import { useIsEntitled } from '@/shared/hooks/useUser';
import { useSession } from '@/storage/SessionContext';
import { useStartSync } from './useHealthSync';
import { linkDevice } from '../services/syncState';

/**
 * Returns a function that requests the permission and links this device. With a subscription it
 * also syncs, and resolves to the SyncResult.
 */
export function useConnectHealth() {
  const { health } = useServices();
  const { uid } = useSession();
  const isEntitled = useIsEntitled();
  const startSync = useStartSync();

  return async function connectHealth() {
    if ((await health.getAccess()).isAvailable) {
      await health.requestPermission();
      await linkDevice(uid);
    }
    return isEntitled ? startSync({ isResync: true }) : undefined;
  };
}
