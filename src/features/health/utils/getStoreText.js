import { t } from 'i18next';
import { Platform } from 'react-native';

/** Returns the text for `key` in the variant for this platform's health store. */
export function getStoreText(key) {
  const context = Platform.OS === 'android' ? 'android' : 'apple';
  return t(key, { context, storeName: t(`health.storeNames.${context}`) });
}
