import { COLLECTIONS } from '../domain/documents.js';
import { describeError } from '../logging/describeError.js';

const BATCH_SIZE = 100;

/**
 * Enqueues `taskName` for each entitled user whose `dueField` has passed. Only the task advances
 * that field, so a user whose task could not be enqueued is due again on the next run.
 */
export async function enqueueDueUsers(
  { firestore, taskQueue, logger },
  { taskName, dueField, now },
) {
  const { docs: users } = await firestore
    .collection(COLLECTIONS.users)
    .where('entitledUntilMs', '>', now.getTime())
    .where(dueField, '<=', now.toISOString())
    .select(dueField)
    .get();

  const enqueueUser = (user) =>
    taskQueue
      .enqueueTask(taskName, { uid: user.id, dueAt: user.get(dueField) })
      .catch((error) => logger.error(`Enqueueing ${taskName} failed`, describeError(error)));
  for (let index = 0; index < users.length; index += BATCH_SIZE) {
    await Promise.all(users.slice(index, index + BATCH_SIZE).map(enqueueUser));
  }
}
