import { buildCheckInDeletion } from '@morrow/functions/domain/checkIns';
import { useCheckInWrite } from './useCheckInWrite';

/** Returns a function that queues the deletion of `entry` and resolves to whether it is stored. */
export function useDeleteCheckIn() {
  const enqueueCheckInWrite = useCheckInWrite();

  return function deleteCheckIn(entry, { includesReply = false } = {}) {
    return enqueueCheckInWrite({
      date: entry.localDate,
      call: { name: 'deleteCheckIn', body: { id: entry.id, includesReply } },
      buildChanges: (dailyLog) => buildCheckInDeletion({ entry, dailyLog, includesReply }),
    });
  };
}
