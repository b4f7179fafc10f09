import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '@/shared/components';
import { usePushPermission } from '@/shared/hooks/usePushPermission';

/** Shows `message` while notifications are not allowed, with the action that allows them. */
export function PushPermissionNotice({ message }) {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const action = {
    denied: { actionLabel: t('common.openSettings'), onAction: () => Linking.openSettings() },
    undetermined: { actionLabel: t('notifications.allow'), onAction: requestPermission },
  }[permission];

  return action && <Notice icon={BellOff} message={message} {...action} />;
}
