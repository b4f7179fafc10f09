import { useEffect, useEffectEvent } from 'react';
import { useAlarm } from './useAlarm';
import { useAlarmState } from './useAlarmState';
import { useOccurrenceActions } from './useOccurrenceActions';
import { useOccurrences } from './useOccurrences';
import { getTimeoutTime } from '../utils/occurrences';

/** Stops the occurrences that nobody answered, and turns off a one-time alarm that has rung. */
export function useAlarmExpiry() {
  const { updateAlarm } = useAlarm();
  const { alarm } = useAlarmState().state;
  const { occurrence, timedOutOccurrences } = useOccurrences();
  const { stopOccurrence } = useOccurrenceActions();
  const isExpired = alarm?.enabled && !occurrence && timedOutOccurrences.length === 0;

  const stopAtTimeout = useEffectEvent((timedOut) =>
    stopOccurrence(timedOut, getTimeoutTime(timedOut)),
  );
  const disableAlarm = useEffectEvent(() => updateAlarm({ enabled: false }));

  useEffect(() => {
    for (const timedOut of timedOutOccurrences) stopAtTimeout(timedOut);
  }, [timedOutOccurrences]);

  useEffect(() => {
    if (isExpired) disableAlarm();
  }, [isExpired]);
}
