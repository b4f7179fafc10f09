import { focusManager, onlineManager } from '@tanstack/react-query';
import { createApiClient } from '@/services/apiClient';
import { createDocumentClient } from '@/services/documentClient';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { loadLocalValues } from './localValues';
import { loadQueryCache } from './queryCache';
import { sendWrite } from './sendWrite';
import { createStorageArea } from './storageArea';
import { STORAGE_AREAS } from './storageKeys';
import { loadWriteQueue } from './writeQueue';

/** @typedef {Awaited<ReturnType<typeof openSession>>} Session */

/** Loads everything that this device holds for `uid`. Reads the disk, never the network. */
export async function openSession({ services, uid, onAccountDeleted }) {
  const { firebase, crashReporter, mediaFiles } = services;
  const api = createApiClient({ firebase, uid, onRefusal: handleRefusal });
  const documentClient = createDocumentClient({ firebase, api, uid });
  const valueArea = createStorageArea(uid, STORAGE_AREAS.values);
  const queryArea = createStorageArea(uid, STORAGE_AREAS.queries);
  const writeArea = createStorageArea(uid, STORAGE_AREAS.writes);

  const [localValues, cache] = await Promise.all([
    loadLocalValues(valueArea),
    loadQueryCache({ storageArea: queryArea, onStorageError: crashReporter.reportError }),
  ]);
  const writeQueue = await loadWriteQueue({
    storageArea: writeArea,
    onError: crashReporter.reportError,
    isOnline: () => onlineManager.isOnline(),
    sendWrite: async (write) =>
      cache.commitChanges(await sendWrite({ api, documentClient, mediaFiles, uid }, write)),
  });

  async function handleRefusal({ code }) {
    if (code === 'account_deleted') await onAccountDeleted();
    if (code === 'subscription_required') {
      // The fetch in progress may be the refused request, and restarting it would loop.
      cache.invalidateCollection(COLLECTIONS.users, { cancelRefetch: false });
    }
  }

  const subscriptions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe(writeQueue.flushWrites),
  );
  writeQueue.flushWrites();

  return {
    uid,
    api,
    localValues,
    cache,
    writeQueue,
    fetchDocuments: documentClient.fetchDocuments,
    /** Calls a route now, outside the write queue, and applies the `changes` in its response. */
    async callRoute(name, body) {
      const result = await api.callRoute(name, body);
      await cache.commitChanges(result.changes ?? []);
      return result;
    },
    /** Discards every later save, so that work still in progress leaves nothing after sign-out. */
    blockSaving() {
      [valueArea, queryArea, writeArea].forEach((area) => area.blockSaving());
    },
    closeSession() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      writeQueue.closeQueue();
      cache.closeCache();
    },
  };
}
