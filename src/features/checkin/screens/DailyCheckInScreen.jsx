import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, Sunrise } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { CheckInSheet } from '../components/CheckInSheet';

/** Follows an alarm whose morning check-in is switched off. */
export function DailyCheckInScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const today = useToday();

  return (
    <Screen backdrop={<Sunrise horizonY={insets.top + 152} sunRadius={56} />}>
      <CheckInSheet date={today} onClose={() => navigation.popTo('Tabs', { screen: 'Journal' })} />
    </Screen>
  );
}
