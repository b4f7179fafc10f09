import '@/shared/locales/i18n';
import { configure } from '@testing-library/react-native';

Object.assign(globalThis, globalThis.hostRuntime.networkGlobals);
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return {
    getCalendars: jest.fn(() => [{ timeZone, uses24hourClock: true }]),
    getLocales: jest.fn(() => [{ regionCode: 'DE', measurementSystem: 'metric' }]),
  };
});

// FlashList's own Jest setup does not load in this version. The viewport fits 100 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 1000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 10 }),
  };
});
