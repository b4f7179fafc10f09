import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { alarmScreens } from '@/features/alarm/screens';
import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import { calendarScreens } from '@/features/calendar/screens';
import { checkInScreens } from '@/features/checkin/screens';
import { coachScreens } from '@/features/coach/screens';
import { experimentScreens } from '@/features/experiments/screens';
import { goalScreens } from '@/features/goals/screens';
import { useHealthRationale } from '@/features/health/hooks/useHealthRationale';
import { healthScreens } from '@/features/health/screens';
import { insightScreens } from '@/features/insights/screens';
import { journalScreens } from '@/features/journal/screens';
import { legalScreens } from '@/features/legal/screens';
import { memoryScreens } from '@/features/memory/screens';
import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { safetyScreens } from '@/features/safety/screens';
import { settingsScreens } from '@/features/settings/screens';
import { PaywallScreen } from '@/features/subscription/screens/PaywallScreen';
import { MainTabs } from './MainTabs';

/** @typedef {'signedOut' | 'onboarding' | 'locked' | 'unlocked'} AccessState */

/**
 * @typedef {object} ScreenDefinition
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {AccessState[]} accessStates The screen does not exist in any other state.
 * @property {import('@react-navigation/native-stack').NativeStackNavigationOptions} [options]
 */

const Stack = createNativeStackNavigator();

// On iOS 26 the full-screen back gesture is on by default, and takes drags from sliders and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/**
 * The first screen of an access state is its initial route.
 *
 * @type {ScreenDefinition[]}
 */
const SCREENS = [
  { name: 'Welcome', component: WelcomeScreen, accessStates: ['signedOut'] },
  { name: 'Onboarding', component: OnboardingScreen, accessStates: ['onboarding'] },
  { name: 'Paywall', component: PaywallScreen, accessStates: ['locked'] },
  { name: 'Tabs', component: MainTabs, accessStates: ['unlocked'] },
  ...alarmScreens,
  ...calendarScreens,
  ...checkInScreens,
  ...coachScreens,
  ...experimentScreens,
  ...goalScreens,
  ...healthScreens,
  ...insightScreens,
  ...journalScreens,
  ...legalScreens,
  ...memoryScreens,
  ...safetyScreens,
  ...settingsScreens,
];

export function ScreenStack({ accessState }) {
  useHealthRationale();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Group navigationKey={accessState}>
        {SCREENS.filter(({ accessStates }) => accessStates.includes(accessState)).map(
          ({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ),
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
