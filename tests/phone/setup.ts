// Puts the fakes in the place of the native modules, and gives each test a new phone.
import { cleanupAsync } from '@testing-library/react-native/pure';

import { phone } from './fakes/phone';

// The library's own JavaScript stays, so its handling of paths and addresses is the real one.
jest.mock(
  '../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => jest.requireActual('./fakes/fileSystem').native,
);
jest.mock('expo-sqlite', () => jest.requireActual('./fakes/sqlite'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakes/manipulator'));
jest.mock('react-native-view-shot', () => jest.requireActual('./fakes/viewShot'));
jest.mock('expo-camera', () => jest.requireActual('./fakes/camera'));
jest.mock('expo-location', () => jest.requireActual('./fakes/location'));
jest.mock('expo-image-picker', () => jest.requireActual('./fakes/picker'));
jest.mock('expo-sharing', () => jest.requireActual('./fakes/sharing'));
jest.mock('expo-print', () => jest.requireActual('./fakes/print'));
jest.mock('expo-sensors', () => jest.requireActual('./fakes/sensors'));
jest.mock('expo-network', () => jest.requireActual('./fakes/network'));
jest.mock('expo-secure-store', () => jest.requireActual('./fakes/secureStore'));
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/webBrowser').native,
}));
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/linking').Linking,
}));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/presenting').Modal,
}));
jest.mock('react-native/Libraries/Alert/Alert', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/presenting').Alert,
}));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/appState').AppState,
}));
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/views').View,
}));
jest.mock('react-native/Libraries/Image/Image', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/views').Image,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('./fakes/crypto'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn(async () => {}) }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true, hide: jest.fn() }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-image', () => jest.requireActual('./fakes/expoImage'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ currencyCode: 'AUD', regionCode: 'AU' }] }));
jest.mock('@/src/screens/reports/preload', () => jest.requireActual('./fakes/pdfPages'));
// Jest has no asset files.
jest.mock('@/src/services/reports/fonts', () => ({
  loadReportFonts: async () => ({ regular: '', semibold: '' }),
}));

jest.requireActual('./fakes/hermes');
jest.requireActual('./fakes/appState');
jest.requireActual('./fakes/screen');
jest.requireActual('./fakes/backend');

// The app updates itself from native events, and tests wait for the result as a user would.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

beforeEach(() => {
  jest.clearAllMocks();
  phone.reset();
});

afterEach(async () => {
  await cleanupAsync();
  await phone.shutDown();
  jest.useRealTimers();
});
