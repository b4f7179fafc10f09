import { useMemo } from 'react';
import { useWallClock } from '@/shared/hooks/useWallClock';
import { useAlarmState } from './useAlarmState';
import { getPhase, listOpenOccurrences } from '../utils/occurrences';

/**
 * Returns the `occurrence` that is ringing or rings next, with its `phase`, and the unanswered
 * `timedOutOccurrences` before it. `occurrence` is undefined if the alarm will not ring again.
 */
export function useOccurrences() {
  const { state } = useAlarmState();
  const clock = useWallClock();

  return useMemo(() => {
    const { now } = clock;
    const occurrences = listOpenOccurrences(state, clock);
    const timedOutOccurrences = occurrences.filter((open) => getPhase(open, now) === 'timedOut');
    const occurrence = occurrences[timedOutOccurrences.length];
    return { occurrence, phase: occurrence && getPhase(occurrence, now), timedOutOccurrences, now };
  }, [state, clock]);
}
