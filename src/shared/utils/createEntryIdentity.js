import uuid from 'react-native-uuid';
import { getQueryKey } from '@/storage/queryCache';
import { listPendingChanges } from '@/storage/useQueuedWrites';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { getDeviceDate } from './device';

/** Leaves room for the reply, whose `createdAt` is 1 ms after its entry's. */
const MIN_ENTRY_INTERVAL_MS = 2;
/** An unsent entry further ahead than this may be refused, so later entries do not follow it. */
const MAX_UNSENT_LEAD_MS = 12 * 60 * 60 * 1000;

function listFollowingTimes(entries) {
  return entries
    .filter((entry) => entry?.createdAt)
    .map(({ createdAt }) => Date.parse(createdAt) + MIN_ENTRY_INTERVAL_MS);
}

/**
 * Returns the fields that the device fixes when an entry is created. `createdAt` follows the
 * session's entries, so the entry ends the thread even if the device's clock was set back.
 */
export function createEntryIdentity({ cache, writeQueue }, now = new Date()) {
  const storedEntries = cache.queryClient
    .getQueriesData({ queryKey: getQueryKey({ collection: COLLECTIONS.entries }) })
    .flatMap(([, entriesById]) => Object.values(entriesById ?? {}));
  const unsentEntries = listPendingChanges(writeQueue.store.getState().writes)
    .filter(({ collection }) => collection === COLLECTIONS.entries)
    .map(({ patch }) => patch);

  const minTimeMs = Math.max(now.getTime(), ...listFollowingTimes(storedEntries));
  const timeMs = Math.max(
    minTimeMs,
    ...listFollowingTimes(unsentEntries).filter((time) => time - minTimeMs < MAX_UNSENT_LEAD_MS),
  );
  return {
    id: uuid.v4(),
    createdAt: new Date(timeMs).toISOString(),
    localDate: getDeviceDate(now),
  };
}
