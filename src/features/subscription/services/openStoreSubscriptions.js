import { Linking } from 'react-native';

const SUBSCRIPTION_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the page on which `store` lets the user change a plan, pay for it or cancel it. */
export function openStoreSubscriptions(store) {
  return Linking.openURL(SUBSCRIPTION_URLS[store]);
}
