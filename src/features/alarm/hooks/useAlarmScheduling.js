import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { useSession } from '@/storage/SessionContext';
import { useAlarm } from './useAlarm';
import { useAlarmPermission } from './useAlarmPermission';
import { useAlarmState } from './useAlarmState';
import { applyAlarm } from '../utils/alarmState';
import { buildSystemSchedule, buildWatchState } from '../utils/deviceSchedules';

function readClock() {
  return { now: new Date(), timeZone: getDeviceTimeZone() };
}

/** Copies the alarm to the device's AlarmState, and from there to the system alarm and the watch. */
export function useAlarmScheduling() {
  const { push, watch, crashReporter } = useServices();
  const { uid } = useSession();
  const { alarm, status } = useAlarm();
  const { state, getState, saveState } = useAlarmState();
  const { permission } = useAlarmPermission();

  function sendSchedules() {
    if (!state.alarm) return;
    const watchState = { uid, ...buildWatchState(state, readClock()) };
    push.systemAlarm.setSchedule(buildSystemSchedule(state)).catch(crashReporter.reportError);
    watch.sendAlarmState(watchState).catch(crashReporter.reportError);
  }

  const storeAlarm = useEffectEvent(() => saveState(applyAlarm(getState(), alarm, readClock())));
  const handleStateChange = useEffectEvent(sendSchedules);

  useEffect(() => {
    if (status === 'ready') storeAlarm();
  }, [alarm, status]);

  useEffect(() => handleStateChange(), [state, permission]);
  useForegroundEffect(sendSchedules);
}
