import { useTranslation } from 'react-i18next';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { useDocument } from '@/storage/useDocuments';
import { ALARM_ID, DEFAULT_ALARM } from '@morrow/functions/domain/alarms';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

/** Returns the user's Alarm, which is DEFAULT_ALARM until a saved one loads, and its load state. */
export function useAlarm() {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const { data, ...loadState } = useDocument(COLLECTIONS.alarms, ALARM_ID);
  const isReady = loadState.status === 'ready';

  function updateAlarm(fields) {
    const patch = isReady && !data ? { ...DEFAULT_ALARM, ...fields } : fields;
    return enqueueWrite({
      changes: [{ collection: COLLECTIONS.alarms, id: ALARM_ID, patch }],
      summary: t('alarm.writeSummary'),
      isAllowedWhenLocked: fields.enabled === false,
    });
  }

  return { alarm: (isReady && data) || DEFAULT_ALARM, updateAlarm, ...loadState };
}
