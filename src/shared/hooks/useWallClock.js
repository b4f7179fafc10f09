import moment from 'moment';
import { useMemo } from 'react';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { useClock } from './useClock';

/** Returns `{ now, timeZone }`, where `now` is the start of the current minute. */
export function useWallClock() {
  const minuteMs = useClock((now) => moment.utc(now).startOf('minute').valueOf());
  const timeZone = useClock(getDeviceTimeZone);

  return useMemo(() => ({ now: new Date(minuteMs), timeZone }), [minuteMs, timeZone]);
}
