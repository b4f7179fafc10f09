import { useKeepAwake } from 'expo-keep-awake';
import { useServices } from '@/services/ServicesContext';
import { useDeviceStatus } from '@/shared/hooks/useDeviceStatus';
import { useAlarmSound } from '../hooks/useAlarmSound';
import { useAlarmState } from '../hooks/useAlarmState';

/** Keeps the display on, and plays the alarm's sound unless the system alarm already does. */
export function RingingEffects() {
  const { systemAlarm } = useServices().push;
  const { alarm } = useAlarmState().state;
  const { data: isSystemSounding } = useDeviceStatus('isAlarmSounding', systemAlarm.isSounding);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAlarmSound(alarm.sound, isSystemSounding === false);
  return null;
}
