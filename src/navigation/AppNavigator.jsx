import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { AppLockGate } from '@/features/applock/components/AppLockGate';
import { SheetProvider } from '@/shared/components';
import { colors } from '@/shared/theme';
import { useSession } from '@/storage/SessionContext';
import { ScreenStack } from './ScreenStack';
import { SignedInApp } from './SignedInApp';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.screen,
    card: colors.card,
    border: colors.border,
    primary: colors.textPrimary,
  },
};

export function AppNavigator() {
  const session = useSession();
  const [isAlarmRinging, setIsAlarmRinging] = useState(false);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      onStateChange={(state) => setIsAlarmRinging(state?.routes.at(-1).name === 'AlarmRinging')}
    >
      {session ? (
        <AppLockGate isBypassed={isAlarmRinging}>
          <SheetProvider>
            <SignedInApp />
          </SheetProvider>
        </AppLockGate>
      ) : (
        <ScreenStack accessState="signedOut" />
      )}
    </NavigationContainer>
  );
}
