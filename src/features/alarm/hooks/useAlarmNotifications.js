import { useMemo } from 'react';
import { useWallClock } from '@/shared/hooks/useWallClock';
import { useAlarmState } from './useAlarmState';
import { listBackupNotifications } from '../utils/backupNotifications';

/** Returns the backup notifications, or undefined until the alarm has loaded on this device. */
export function useAlarmNotifications() {
  const { state } = useAlarmState();
  const clock = useWallClock();

  return useMemo(() => state.alarm && listBackupNotifications(state, clock), [state, clock]);
}
