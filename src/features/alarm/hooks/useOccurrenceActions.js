import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/ServicesContext';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { useAlarmState } from './useAlarmState';
import { applyRecord, createDismissalRecord } from '../utils/alarmState';
import { SNOOZE_MIN } from '../utils/occurrences';

/** Returns the functions that change an occurrence. Each resolves to whether the change is stored. */
export function useOccurrenceActions() {
  const { t } = useTranslation();
  const { push, crashReporter } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const { getState, saveState } = useAlarmState();

  async function saveRecord(id, record) {
    const state = applyRecord(getState(), id, record);
    if (state === getState()) return true;

    const { session, snoozedUntil } = state.records[id];
    if (session.end || snoozedUntil) {
      push.systemAlarm.dismissOccurrence(id, snoozedUntil).catch(crashReporter.reportError);
    }
    const results = await Promise.all([
      saveState(state),
      enqueueWrite({
        changes: [{ collection: COLLECTIONS.sleepSessions, id, patch: session }],
        summary: t('alarm.sessionSummary'),
      }),
    ]);
    return results.every(Boolean);
  }

  /** A stopped occurrence is left alone, because its id means another instant after travel. */
  async function saveDismissal(dismissal) {
    if (getState().records[dismissal.id]?.session.end) return true;
    return saveRecord(dismissal.id, createDismissalRecord(dismissal, getDeviceTimeZone()));
  }

  return {
    saveRecord,
    saveDismissal,
    stopOccurrence: ({ id }, stopTime = new Date()) =>
      saveDismissal({ id, dismissedAt: stopTime.toISOString() }),
    snoozeOccurrence: ({ id }) =>
      saveDismissal({
        id,
        dismissedAt: moment().toISOString(),
        snoozedUntil: moment.utc().add(SNOOZE_MIN, 'minutes').startOf('minute').toISOString(),
      }),
  };
}
