import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { buildDateParams } from '@/features/calendar/hooks/useSelectedDate';
import { useServices } from '@/services/ServicesContext';
import { getDeviceDate } from '@/shared/utils/device';

/** Opens the screen of a tapped notification. An alarm needs none: the clock opens its screen. */
export function useNotificationRouting(accessState) {
  const navigation = useNavigation();
  const { push } = useServices();

  const openScreen = useEffectEvent(({ kind, deliveredAt }) => {
    if (accessState !== 'unlocked' || navigation.getCurrentRoute().name === 'AlarmRinging') return;

    if (kind === 'reminder') {
      const params = buildDateParams(getDeviceDate(deliveredAt));
      navigation.navigate('Tabs', { screen: 'Calendar', params }, { pop: true });
    } else if (kind === 'trial') {
      navigation.navigate('Settings');
    }
  });

  useEffect(() => push.addOpenListener((opened) => openScreen(opened)), [push]);
}
