import { t } from 'i18next';
import { Linking } from 'react-native';
import { requestConfirmation } from '@/shared/components';

/** @param {'microphone' | 'camera'} permission The permission that the user has refused. */
export async function offerSystemSettings(permission) {
  const isConfirmed = await requestConfirmation({
    title: t(`journal.permissions.${permission}.title`),
    message: t(`journal.permissions.${permission}.message`),
    confirmLabel: t('common.openSettings'),
    cancelLabel: t('common.notNow'),
  });
  if (isConfirmed) await Linking.openSettings();
}
