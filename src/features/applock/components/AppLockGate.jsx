import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { cancelConfirmation } from '@/shared/components';
import { useLocalValue } from '@/shared/hooks/useLocalValue';
import { containerPresets } from '@/shared/theme';
import { LOCAL_VALUES } from '@/storage/storageKeys';
import { LockScreen } from './LockScreen';

/** With the app lock on, covers `children` at launch and after backgrounding, unless `isBypassed`. */
export function AppLockGate({ isBypassed, children }) {
  const { deviceLock } = useServices();
  const [isEnabled] = useLocalValue(LOCAL_VALUES.isAppLockEnabled, false);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const isCovered = isLocked && !isBypassed;

  useEffect(() => {
    if (!isEnabled) return undefined;

    deviceLock.hidePreview();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'background') return;
      cancelConfirmation();
      setIsLocked(true);
    });
    return () => {
      subscription.remove();
      deviceLock.showPreview();
    };
  }, [deviceLock, isEnabled]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={containerPresets.fill}>
        {children}
      </View>
      {isCovered && <LockScreen onUnlock={() => setIsLocked(false)} />}
    </>
  );
}
