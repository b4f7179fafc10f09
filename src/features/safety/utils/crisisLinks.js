import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '@/shared/components';

export function callNumber(number) {
  Linking.openURL(`tel:${number.replaceAll(' ', '')}`).catch(() =>
    showToast(t('safety.callFailed', { number })),
  );
}

export function openHelplineDirectory() {
  Linking.openURL('https://findahelpline.com').catch(() => showToast(t('safety.linkFailed')));
}
