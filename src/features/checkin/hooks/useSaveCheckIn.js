import { useUser } from '@/shared/hooks/useUser';
import { createEntryIdentity } from '@/shared/utils/createEntryIdentity';
import { useSession } from '@/storage/SessionContext';
import {
  buildCheckInCorrection,
  buildCheckInCreation,
  getCheckInText,
} from '@morrow/functions/domain/checkIns';
import { useCheckInWrite } from './useCheckInWrite';

/** Returns functions that queue a check-in and resolve to whether it is stored. */
export function useSaveCheckIn() {
  const session = useSession();
  const { coachStyle } = useUser();
  const enqueueCheckInWrite = useCheckInWrite();

  function postCheckIn(date, checkIn) {
    const entry = { ...createEntryIdentity(session), localDate: date, checkIn };
    return enqueueCheckInWrite({
      date,
      text: getCheckInText(checkIn),
      call: { name: 'postCheckIn', body: entry },
      buildChanges: (dailyLog) => buildCheckInCreation({ entry, dailyLog, coachStyle }),
    });
  }

  function editCheckIn(entry, values) {
    const editedAt = new Date().toISOString();
    return enqueueCheckInWrite({
      date: entry.localDate,
      text: getCheckInText(values),
      call: { name: 'editCheckIn', body: { id: entry.id, values, editedAt } },
      buildChanges: (dailyLog) => buildCheckInCorrection({ entry, dailyLog, values, editedAt }),
    });
  }

  return { postCheckIn, editCheckIn };
}
