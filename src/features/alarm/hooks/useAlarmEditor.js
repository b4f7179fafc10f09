import { usePushPermission } from '@/shared/hooks/usePushPermission';
import { useAlarm } from './useAlarm';
import { useAlarmPermission } from './useAlarmPermission';

/** Like `useAlarm`, with `enableAlarm`, which also requests each permission not yet asked for. */
export function useAlarmEditor() {
  const alarmQuery = useAlarm();
  const permissions = [usePushPermission(), useAlarmPermission()];

  async function enableAlarm(fields) {
    await alarmQuery.updateAlarm({ ...fields, enabled: true });
    for (const { permission, requestPermission } of permissions) {
      if (permission === 'undetermined' && !alarmQuery.alarm.enabled) await requestPermission();
    }
  }

  return { ...alarmQuery, enableAlarm };
}
