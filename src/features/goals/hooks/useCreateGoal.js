import uuid from 'react-native-uuid';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { getDeviceDate } from '@/shared/utils/device';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

/** Returns a function that queues a goal starting today, and resolves to whether it is stored. */
export function useCreateGoal() {
  const enqueueWrite = useEnqueueWrite();

  return function createGoal({ id = uuid.v4(), weeklyCount, ...fields }) {
    const now = new Date();
    const patch = {
      ...fields,
      weeklyCount: fields.frequency === 'weekly' ? weeklyCount : null,
      archived: false,
      createdAt: now.toISOString(),
      startDate: getDeviceDate(now),
    };
    return enqueueWrite({
      changes: [{ collection: COLLECTIONS.goals, id, patch }],
      summary: fields.title,
    });
  };
}
