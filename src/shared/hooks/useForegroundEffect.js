import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `effect` on mount and each time the app returns to the foreground. */
export function useForegroundEffect(effect) {
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    runEffect();
    return focusManager.subscribe((isFocused) => isFocused && runEffect());
  }, []);
}
