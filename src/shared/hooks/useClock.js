import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getDeviceDate } from '@/shared/utils/device';

const MILLISECONDS_PER_MINUTE = 60_000;

function subscribeToClock(listener) {
  let timer;
  function scheduleTick() {
    const delayMs = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  const unsubscribe = focusManager.subscribe(listener);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * Returns `selectValue(now)`, evaluated on each minute and on foreground. The value must be a
 * primitive that changes at most once per minute.
 */
export function useClock(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(new Date()));
}

/** Returns the device's current `YYYY-MM-DD` date. */
export function useToday() {
  return useClock(getDeviceDate);
}
