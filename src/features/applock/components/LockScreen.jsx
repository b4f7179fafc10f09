import LockOpen from 'lucide-react-native/icons/lock-open';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppState,
  BackHandler,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { Button, Screen, Sunrise, Typography } from '@/shared/components';
import { useBackHandler } from '@/shared/hooks/useBackHandler';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';

export function LockScreen({ onUnlock }) {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const { height } = useWindowDimensions();
  const hasPromptedRef = useRef(false);

  async function requestUnlock() {
    hasPromptedRef.current = true;
    // Removing the device's passcode requires knowing it, so `unavailable` unlocks too.
    if ((await deviceLock.authenticate(t('applock.prompt'))) !== 'failure') onUnlock();
  }

  useBackHandler(BackHandler.exitApp);
  // Closing the system prompt also counts as a return to the foreground, so it opens only once.
  useForegroundEffect(() => {
    Keyboard.dismiss();
    if (AppState.currentState !== 'background' && !hasPromptedRef.current) requestUnlock();
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        backdrop={<Sunrise horizonY={height * 0.43} sunRadius={height * 0.1} />}
        footer={<Button icon={LockOpen} label={t('applock.unlock')} onPress={requestUnlock} />}
      >
        <Typography
          role="heading"
          preset="statement"
          isCentered
          style={{ marginTop: height * 0.5 }}
        >
          {t('applock.locked')}
        </Typography>
      </Screen>
    </View>
  );
}
