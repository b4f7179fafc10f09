import { useCallback } from 'react';
import { useSession } from '@/storage/SessionContext';
import { useStorageGuard } from './useStorageGuard';

/**
 * Returns a function that queues a write and resolves to whether it is stored. On false the user
 * has been told, and the caller keeps its form open.
 *
 * @returns {(write: import('@/storage/writeQueue').Write) => Promise<boolean>}
 */
export function useEnqueueWrite() {
  const { writeQueue } = useSession();
  const guardStorage = useStorageGuard();
  return useCallback(
    (write) => guardStorage(writeQueue.enqueueWrite(write)),
    [guardStorage, writeQueue],
  );
}
