import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const APP_ID = 'app.mendlane';
const BRAND = '#2563eb';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl && URL.parse(apiUrl)?.protocol !== 'https:') {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but it is "${apiUrl}".`);
}

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const isPlayStoreBuild =
  process.env.EAS_BUILD_PLATFORM === 'android' && process.env.EAS_BUILD_PROFILE === 'production';
if (isPlayStoreBuild && !androidGoogleMapsApiKey) {
  throw new Error('Set GOOGLE_MAPS_ANDROID_KEY. Without it the Android app has no map.');
}

const config: ExpoConfig = {
  name: 'Mendlane',
  slug: 'mendlane',
  scheme: 'mendlane',
  version,
  icon: './assets/icon.png',
  primaryColor: BRAND,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // Metro serves a dev build its code in the clear.
        NSAllowsLocalNetworking: process.env.APP_VARIANT === 'development',
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    description: 'Find an electronics repair shop, book, follow the repair and keep its record.',
  },
  plugins: [
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Mendlane uses your location to list the nearest shops.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND },
    ],
  ],
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
