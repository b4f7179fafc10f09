import { buildGoalRemovalChanges } from '../domain/goalCompletions.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Deletes a goal together with its completions, which its owner cannot write. */
export async function deleteGoal({ firestore }, { uid, body: { goalId } }) {
  const changes = await runUserTransaction(firestore, uid, () => buildGoalRemovalChanges(goalId));
  return { changes };
}
