import { showToast } from '@/shared/components';
import { useSession } from '@/storage/SessionContext';
import { getEmulatorHost } from '../emulatorHost';
import { callDevCommand } from '../functions/callDevCommand.js';

/** Returns a function that runs one of DEV_COMMANDS for the signed-in user, then refetches. */
export function useDevCommand() {
  const session = useSession();

  return async function runDevCommand(command, input) {
    if (!session) return;
    try {
      await callDevCommand(command, { uid: session.uid, ...input }, getEmulatorHost());
      await session.cache.queryClient.invalidateQueries();
    } catch (error) {
      showToast(error.message);
    }
  };
}
