import './formData';
import './renderer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { Directory, Paths } from 'expo-file-system';
import { Dimensions } from 'react-native';
import { connection } from '@/api/connection';
import { device } from './device';
import { server } from './server';

axios.defaults.adapter = server.adapter;

// The preset gives a phone's size in pixels, which as points would be a tablet's.
const PHONE = { window: Dimensions.get('window'), screen: { width: 375, height: 667 } };

jest.mock('../../global.css', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      scheme: 'mendlane',
      version: '0.9.0',
      extra: { apiOrigin: 'https://mendlane.test' },
    },
  },
}));
jest.mock('expo/fetch', () => jest.requireActual('./standIns/fetch'));
jest.mock('expo-sqlite', () => jest.requireActual('./standIns/sqlite'));
jest.mock('expo-secure-store', () => jest.requireActual('./standIns/secureStore'));
jest.mock('expo-network', () => jest.requireActual('./standIns/network'));
jest.mock('expo-location', () => jest.requireActual('./standIns/location'));
jest.mock('expo-notifications', () => jest.requireActual('./standIns/notifications'));
jest.mock('expo-image-picker', () => jest.requireActual('./standIns/imagePicker'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./standIns/imageManipulator'));
jest.mock('@/platform/whiteGround', () => jest.requireActual('./standIns/whiteGround'));
jest.mock('react-native-maps', () => jest.requireActual('./standIns/maps'));
// Jest has no require.context.
jest.mock('@/locales/load', () => ({
  loadTranslation: async (language: string) =>
    jest.requireActual(`@/locales/${language}/translation`).default,
}));
jest.mock('@/platform/canShowMap', () => ({ canShowMap: true }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  useLinkingURL: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => jest.requireActual('./standIns/crypto'));
jest.mock('expo-camera', () => ({
  useCameraPermissions: jest.fn(() => [{ granted: true }]),
  CameraView: jest.fn(() => null),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-confetti-cannon', () => () => null);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
// Nothing is laid out here, and FlashList draws no row until it has been measured.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setScheduler(queueMicrotask);
// Queries keep a five-minute timer, which must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, ms) => setInterval(callback, ms).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  Dimensions.set(PHONE);
  device.reset();
  server.reset();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  // The app has run on this phone before.
  new Directory(Paths.document, 'SQLite').create({ idempotent: true });
  connection.setState('online');
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

// Comes after Testing Library has unmounted the app.
afterEach(() => jest.useRealTimers());
