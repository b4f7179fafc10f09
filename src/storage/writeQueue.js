import { createStore } from 'zustand';
import { ApiError, HTTP_STATUS } from '@morrow/functions/domain/ApiError';
import { hasCommonDocument, hasConflict } from './writeConflicts';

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

/**
 * Loads the queue that stores each write before sending it, and sends writes one at a time, in
 * order. A write leaves the queue only when the server has accepted it or the user discards it.
 *
 * @param {object} options
 * @param {ReturnType<typeof import('./storageArea').createStorageArea>} options.storageArea
 * @param {(write: QueuedWrite) => Promise<void>} options.sendWrite
 * @param {() => boolean} options.isOnline
 * @param {(error: Error) => void} options.onError Receives each error that is not an ApiError.
 */
export async function loadWriteQueue({ storageArea, sendWrite, isOnline, onError }) {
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

  /** Removes `write`, and marks each earlier rejected write whose retry would overwrite it. */
  async function completeWrite(write) {
    const supersededWrites = getWrites().filter(
      (other) =>
        other.rejectionCode && other.sequence < write.sequence && hasConflict(other, write),
    );
    for (const other of supersededWrites)
      await saveWrite({ ...other, rejectionCode: 'superseded' });
    await removeWrite(write);
  }

  /** Resolves to whether `write` has to wait for a renewed subscription. */
  async function processWrite(write, deferredWrites) {
    if (deferredWrites.length > 0 && !write.isAllowedWhenLocked) return true;

    let rejectionCode;
    try {
      await sendWrite(write);
    } catch (error) {
      if (!(error instanceof ApiError)) onError(error);
      else if (error.status === HTTP_STATUS.paymentRequired) return true;
      else if (!REJECTION_STATUSES.includes(error.status)) throw error;
      rejectionCode = error.code ?? 'unknown';
    }

    // A write that overtakes another to the same document is sent again after it, so it still wins.
    const isOvertaking = deferredWrites.some((deferred) => hasCommonDocument(deferred, write));
    if (!isOvertaking && !isClosed) {
      await (rejectionCode ? saveWrite({ ...write, rejectionCode }) : completeWrite(write));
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

  function scheduleRetry(error) {
    if (isClosed) return;
    if (!(error instanceof ApiError)) onError(error);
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
