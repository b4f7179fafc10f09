import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, NavigationBar, Screen, Sunrise } from '@/shared/components';

/** The height of the navigation bar and of the Screen's spacing above `children`. */
const CONTENT_OFFSET = 72;

/** A Screen under the sunrise. Closing it leads to Settings, the only other screen when locked. */
export function PaywallFrame({ action, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const pictureHeight = useWindowDimensions().height > 700 ? 156 : 76;

  const closeButton = (
    <IconButton
      icon={X}
      label={t('common.close')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen
      header={<NavigationBar leading={closeButton} trailing={action} />}
      footer={footer}
      backdrop={
        <Sunrise horizonY={insets.top + pictureHeight * 0.76} sunRadius={pictureHeight * 0.31} />
      }
    >
      <View style={{ height: pictureHeight - CONTENT_OFFSET }} />
      {children}
    </Screen>
  );
}
