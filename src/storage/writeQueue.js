import { createStore } from 'zustand';
import { HTTP_STATUS } from '@morrow/functions/domain/ApiError';

/**
 * @typedef {object} Write
 * @property {import('@morrow/functions/domain/documents').Change[]} changes Shown at once. Without
 *   `call`, they are sent to Firestore in one batch.
 * @property {{ name: string, body: object }} [call] The idempotent route that performs the write.
 * @property {string} summary The user's own content, shown if the server rejects the write.
 * @property {string} [uploadPath] The mediaPath of a file to send with `call`.
 * @property {string} [deletedPath] The mediaPath of a file to delete from the device after `call`.
 * @property {boolean} [isAllowedWhenLocked] The write needs no subscription.
 */

/** @typedef {Write & { sequence: number, rejectionCode?: string }} QueuedWrite */

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

const REJECTION_STATUSES = [
  HTTP_STATUS.badRequest,
  HTTP_STATUS.forbidden,
  HTTP_STATUS.notFound,
  HTTP_STATUS.conflict,
  HTTP_STATUS.contentTooLarge,
  HTTP_STATUS.unsupportedMediaType,
];

async function loadWrites(storageArea) {
  const items = await storageArea.loadItems();
  return items
    .map(({ name, json, value }) =>
      value?.changes
        ? value
        : { sequence: Number(name), changes: [], summary: json, rejectionCode: 'corrupt_write' },
    )
    .sort((first, second) => first.sequence - second.sequence);
}

function hasCommonDocument(firstWrite, secondWrite) {
  return firstWrite.changes.some((first) =>
    secondWrite.changes.some(
      ({ collection, id }) => collection === first.collection && id === first.id,
    ),
  );
}

/**
 * Loads the queue that stores each write before sending it, and sends writes one at a time, in
 * order. A write leaves the queue only when the server has accepted it or the user discards it.
 *
 * @param {object} options
 * @param {ReturnType<typeof import('./storageArea').createStorageArea>} options.storageArea
 * @param {(write: QueuedWrite) => Promise<void>} options.sendWrite Rejects with an ApiError.
 * @param {() => boolean} options.isOnline
 */
export async function loadWriteQueue({ storageArea, sendWrite, isOnline }) {
  const storedWrites = await loadWrites(storageArea);
  const store = createStore(() => ({ writes: storedWrites }));
  const getWrites = () => store.getState().writes;

  let nextSequence = (storedWrites.at(-1)?.sequence ?? 0) + 1;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer;
  let latestFlush = Promise.resolve();
  let isClosed = false;

  async function removeWrite({ sequence }) {
    await storageArea.removeItem(sequence);
    store.setState({ writes: getWrites().filter((write) => write.sequence !== sequence) });
  }

  async function saveWrite(write) {
    await storageArea.saveItem(write.sequence, write);
    const writes = [...getWrites().filter(({ sequence }) => sequence !== write.sequence), write];
    store.setState({ writes: writes.sort((first, second) => first.sequence - second.sequence) });
  }

  /** Resolves to whether `write` has to wait for a renewed subscription. */
  async function processWrite(write, deferredWrites) {
    if (deferredWrites.length > 0 && !write.isAllowedWhenLocked) return true;

    // A write that overtakes another to the same document is sent again after it, so it still wins.
    const isOvertaking = deferredWrites.some((deferred) => hasCommonDocument(deferred, write));
    try {
      await sendWrite(write);
      if (!isOvertaking && !isClosed) await removeWrite(write);
    } catch (error) {
      if (error.status === HTTP_STATUS.paymentRequired) return true;
      if (!REJECTION_STATUSES.includes(error.status)) throw error;
      if (!isOvertaking && !isClosed) await saveWrite({ ...write, rejectionCode: error.code });
    }
    return isOvertaking;
  }

  async function sendPendingWrites() {
    const deferredWrites = [];
    const isSendable = (write) => !write.rejectionCode && !deferredWrites.includes(write);

    clearTimeout(retryTimer);
    while (!isClosed && isOnline() && getWrites().some(isSendable)) {
      const write = getWrites().find(isSendable);
      if (await processWrite(write, deferredWrites)) deferredWrites.push(write);
      retryDelayMs = MIN_RETRY_DELAY_MS;
    }
  }

  function scheduleRetry() {
    if (isClosed) return;
    retryTimer = setTimeout(flushWrites, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Sends what can be sent now. Resolves when the attempt ends, and never rejects. */
  function flushWrites() {
    latestFlush = latestFlush.then(sendPendingWrites).catch(scheduleRetry);
    return latestFlush;
  }

  return {
    store,
    flushWrites,
    discardWrite: removeWrite,
    /** Resolves when `write` is on disk, and rejects if it could not be stored. */
    async enqueueWrite(write) {
      await saveWrite({ ...write, sequence: nextSequence++ });
      flushWrites();
    },
    async retryWrite({ rejectionCode, ...write }) {
      await saveWrite(write);
      flushWrites();
    },
    closeQueue() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
