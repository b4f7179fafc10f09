import { listPendingChanges, useQueuedWrites } from '@/storage/useQueuedWrites';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

/** Returns the ids of the entries that have a write in the queue. */
export function useUnsentEntryIds() {
  return useQueuedWrites((writes) =>
    listPendingChanges(writes)
      .filter((change) => change.collection === COLLECTIONS.entries)
      .map((change) => change.id),
  );
}
