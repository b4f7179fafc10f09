import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { assertDateHasStarted } from '../domain/assertDateHasStarted.js';
import { COLLECTIONS } from '../domain/documents.js';
import { buildCompletionChange, getCompletionSource } from '../domain/goalCompletions.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Stores the user's own completion of a manual goal. Health goals follow synced values only. */
export async function setGoalCompletion({ firestore }, { uid, body: { goalId, date, met }, now }) {
  assertDateHasStarted(date, now);

  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const goal = await reader.getDocument(COLLECTIONS.goals, goalId);
    if (!goal || getCompletionSource(goal, date) !== 'manual') {
      const message = `goalId ${goalId} is not a manual goal on ${date}`;
      throw new ApiError(HTTP_STATUS.badRequest, 'invalid_request', message);
    }
    return [buildCompletionChange(goalId, { [date]: met })];
  });
  return { changes };
}
