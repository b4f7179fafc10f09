import 'intl-pluralrules';
import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
