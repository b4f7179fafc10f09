import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { getDeviceDate } from '@/shared/utils/device';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import {
  buildCompletionChange,
  buildGoalRemovalChanges,
} from '@morrow/functions/domain/goalCompletions';
import { buildGoalEditPatch } from '@morrow/functions/domain/goals';

/** Returns functions that queue a change to `goal`, and resolve to whether it is stored. */
export function useGoalActions(goal) {
  const enqueueWrite = useEnqueueWrite();
  const enqueueGoalWrite = (write) => enqueueWrite({ ...write, summary: goal.title });
  const patchGoal = (patch) =>
    enqueueGoalWrite({ changes: [{ collection: COLLECTIONS.goals, id: goal.id, patch }] });

  return {
    editGoal: (fields) => patchGoal(buildGoalEditPatch(goal, fields, getDeviceDate())),
    setArchived: (archived) => patchGoal({ archived }),
    setCompletion: (date, met) =>
      enqueueGoalWrite({
        call: { name: 'setGoalCompletion', body: { goalId: goal.id, date, met } },
        changes: [buildCompletionChange(goal.id, { [date]: met })],
      }),
    deleteGoal: () =>
      enqueueGoalWrite({
        call: { name: 'deleteGoal', body: { goalId: goal.id } },
        changes: buildGoalRemovalChanges(goal.id),
      }),
  };
}
