import { useLocalValue } from '@/shared/hooks/useLocalValue';
import { useSession } from '@/storage/SessionContext';
import { LOCAL_VALUES } from '@/storage/storageKeys';
import { INITIAL_ALARM_STATE } from '../utils/alarmState';

/** Returns the device's AlarmState. `getState` includes changes made since the last render. */
export function useAlarmState() {
  const { localValues } = useSession();
  const [state, saveState] = useLocalValue(LOCAL_VALUES.alarmState, INITIAL_ALARM_STATE);
  const getState = () => localValues.getValue(LOCAL_VALUES.alarmState) ?? INITIAL_ALARM_STATE;

  return { state, getState, saveState };
}
