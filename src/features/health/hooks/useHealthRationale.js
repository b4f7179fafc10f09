import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/services/ServicesContext';

/** Opens the privacy policy when the user follows its link in Health Connect. */
export function useHealthRationale() {
  const { health } = useServices();
  const navigation = useNavigation();

  useEffect(
    () => health.addRationaleListener(() => navigation.navigate('Privacy')),
    [health, navigation],
  );
}
