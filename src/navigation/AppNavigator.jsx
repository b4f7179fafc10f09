import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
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
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <BottomSheetModalProvider>
        {session ? <SignedInApp /> : <ScreenStack accessState="signedOut" />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
