import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { COLLECTIONS } from '../domain/documents.js';
import { getLocalDate } from '../domain/timeZones.js';
import { runUserTransaction } from '../store/userTransaction.js';

export const DAILY_MODEL_CALL_LIMIT = 600;

/**
 * Counts one model call for `uid`. Throws `daily_limit` once the limit is reached. The count resets
 * at midnight UTC, because the owner can change `User.timezone`.
 */
export async function recordModelCall({ firestore }, { uid, now }) {
  const date = getLocalDate(now, 'UTC');

  await runUserTransaction(firestore, uid, async (reader) => {
    const usage = await reader.getDocument(COLLECTIONS.usage, 'model');
    const callCount = (usage?.date === date ? usage.callCount : 0) + 1;
    if (callCount > DAILY_MODEL_CALL_LIMIT) {
      const message = `callCount must be <= ${DAILY_MODEL_CALL_LIMIT} on ${date}`;
      throw new ApiError(HTTP_STATUS.tooManyRequests, 'daily_limit', message);
    }
    return [{ collection: COLLECTIONS.usage, id: 'model', patch: { date, callCount } }];
  });
}
