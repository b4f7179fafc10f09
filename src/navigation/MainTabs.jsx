import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CalendarScreen } from '@/features/calendar/screens/CalendarScreen';
import { GoalsScreen } from '@/features/goals/screens/GoalsScreen';
import { InsightsScreen } from '@/features/insights/screens/InsightsScreen';
import { JournalScreen } from '@/features/journal/screens/JournalScreen';
import { colors, textPresets } from '@/shared/theme';
import { useSession } from '@/storage/SessionContext';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'Journal', component: JournalScreen, icon: MessageCircle },
  { name: 'Goals', component: GoalsScreen, icon: Target },
  { name: 'Calendar', component: CalendarScreen, icon: CalendarDays },
  { name: 'Insights', component: InsightsScreen, icon: ChartSpline },
];

export function MainTabs() {
  const { t } = useTranslation();
  const { cache } = useSession();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      // A refund ends access before the cached expiry time.
      screenListeners={{ tabPress: () => cache.invalidateCollection(COLLECTIONS.users) }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSubtle,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, icon: Icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t('common.tabLabel', { name: t(`common.tabs.${name}`) }),
            tabBarIcon: ({ color }) => <Icon size={23} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const { color: _labelColor, ...labelFont } = textPresets.label;

const styles = StyleSheet.create({
  label: { ...labelFont, letterSpacing: 0.5 },
});
