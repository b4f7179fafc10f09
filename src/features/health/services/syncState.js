import uuid from 'react-native-uuid';
import { createStorageArea } from '@/storage/storageArea';
import { LOCAL_VALUES, STORAGE_AREAS } from '@/storage/storageKeys';

/**
 * What this device has read of one type.
 *
 * @typedef {object} TypeState
 * @property {string} cursor The position in the store's change log.
 * @property {string} lastReadDate
 * @property {Record<string, { timeZone: string, status?: 'present' | 'deleted' }>} days
 */

/**
 * Exists once the user has linked this device. The background task shares it, so it is read from
 * the disk each time and not from the session.
 *
 * @typedef {{ deviceId: string, lastReadAt?: string, types: Record<string, TypeState> }} SyncState
 */

/** @returns {Promise<SyncState | undefined>} */
export async function loadSyncState(uid) {
  const items = await createStorageArea(uid, STORAGE_AREAS.values).loadItems();
  return items.find(({ name }) => name === LOCAL_VALUES.healthSyncState)?.value;
}

export function saveSyncState(uid, syncState) {
  const storageArea = createStorageArea(uid, STORAGE_AREAS.values);
  return storageArea.saveItem(LOCAL_VALUES.healthSyncState, syncState);
}

/** The system's permission outlives an account, so each user links the device separately. */
export async function linkDevice(uid) {
  if (!(await loadSyncState(uid))) await saveSyncState(uid, { deviceId: uuid.v4(), types: {} });
}
