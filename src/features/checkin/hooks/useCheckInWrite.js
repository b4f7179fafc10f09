import { useTranslation } from 'react-i18next';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { formatDate } from '@/shared/utils/dateFormats';
import { applyChanges, filterChanges } from '@/storage/localDocuments';
import { getQueryKey } from '@/storage/queryCache';
import { useSession } from '@/storage/SessionContext';
import { listPendingChanges } from '@/storage/useQueuedWrites';
import { getMonth } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

/** Returns the cached DailyLog of `date` with the unsent writes applied. */
function readDailyLog({ cache, writeQueue }, date) {
  const query = { collection: COLLECTIONS.dailyLogs, id: getMonth(date) };
  const documentsById = applyChanges(
    cache.queryClient.getQueryData(getQueryKey(query)),
    filterChanges(listPendingChanges(writeQueue.store.getState().writes), query),
  );
  return documentsById[query.id]?.days?.[date];
}

/** Returns a function that queues `call`, whose result `buildChanges(dailyLog)` predicts. */
export function useCheckInWrite() {
  const { t } = useTranslation();
  const session = useSession();
  const enqueueWrite = useEnqueueWrite();

  return function enqueueCheckInWrite({ date, text, call, buildChanges }) {
    return enqueueWrite({
      call,
      changes: buildChanges(readDailyLog(session, date)),
      summary: text || t('checkin.summary', { date: formatDate(date, 'dayMonth') }),
    });
  };
}
