import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from './SessionContext';

/** Returns `selectValue(writes)`, and re-renders only when the result differs shallowly. */
export function useQueuedWrites(selectValue) {
  const { writeQueue } = useSession();
  return useStore(
    writeQueue.store,
    useShallow(({ writes }) => selectValue(writes)),
  );
}

/** Returns the changes of the `writes` that the server has neither accepted nor rejected. */
export function listPendingChanges(writes) {
  return writes.filter((write) => !write.rejectionCode).flatMap((write) => write.changes);
}
