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
  const documentClient = createDocumentClient({ firebase, uid });

  const [localValues, cache] = await Promise.all([
    loadLocalValues(createStorageArea(uid, STORAGE_AREAS.values)),
    loadQueryCache({
      storageArea: createStorageArea(uid, STORAGE_AREAS.queries),
      onStorageError: crashReporter.reportError,
    }),
  ]);
  const writeQueue = await loadWriteQueue({
    storageArea: createStorageArea(uid, STORAGE_AREAS.writes),
    isOnline: () => onlineManager.isOnline(),
    sendWrite: async (write) =>
      cache.commitChanges(await sendWrite({ api, documentClient, mediaFiles, uid }, write)),
  });

  async function handleRefusal({ code }) {
    if (code === 'account_deleted') await onAccountDeleted();
    if (code === 'subscription_required') cache.invalidateCollection(COLLECTIONS.users);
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
    async fetchDocuments(query) {
      try {
        return await documentClient.fetchDocuments(query);
      } catch (error) {
        // The response tells handleRefusal whether the account is deleted or the plan has ended.
        if (error.code === 'permission-denied') await api.callRoute('checkAccess');
        throw error;
      }
    },
    /** Calls a route now, outside the write queue, and applies the `changes` in its response. */
    async callRoute(name, body) {
      const result = await api.callRoute(name, body);
      await cache.commitChanges(result.changes ?? []);
      return result;
    },
    closeSession() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      writeQueue.closeQueue();
      cache.closeCache();
    },
  };
}
