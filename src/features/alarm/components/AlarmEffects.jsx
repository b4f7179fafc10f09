import { useAlarmEvents } from '../hooks/useAlarmEvents';
import { useAlarmExpiry } from '../hooks/useAlarmExpiry';
import { useAlarmNavigation } from '../hooks/useAlarmNavigation';
import { useAlarmScheduling } from '../hooks/useAlarmScheduling';

function LoadedAlarmEffects({ accessState }) {
  useAlarmScheduling();
  useAlarmExpiry();
  useAlarmNavigation(accessState);
  return null;
}

/**
 * Runs the alarm for the whole app. It waits for the stored dismissals, so that an alarm stopped or
 * snoozed on the lock screen neither rings again nor times out.
 */
export function AlarmEffects({ accessState }) {
  const isLoaded = useAlarmEvents();
  return isLoaded && <LoadedAlarmEffects accessState={accessState} />;
}
