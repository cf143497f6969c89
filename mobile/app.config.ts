import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const BRAND = '#2563eb';

const development = process.env.APP_VARIANT === 'development';
const appId = development ? 'app.mendlane.dev' : 'app.mendlane';

function readAddress(text: string) {
  const url = URL.parse(text);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error('EXPO_PUBLIC_API_URL must be https://HOST or https://HOST:PORT, and no more.');
  }
  return url;
}

// The web app has none: it calls the origin that served it.
const address = process.env.EXPO_PUBLIC_API_URL;
const api = address ? readAddress(address) : undefined;

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const isPlayStoreBuild =
  process.env.EAS_BUILD_PLATFORM === 'android' && process.env.EAS_BUILD_PROFILE === 'production';
if (isPlayStoreBuild && !androidGoogleMapsApiKey) {
  throw new Error('Set GOOGLE_MAPS_ANDROID_KEY. Without it the Android app has no map.');
}

const config: ExpoConfig = {
  name: development ? 'Mendlane Dev' : 'Mendlane',
  slug: 'mendlane',
  scheme: 'mendlane',
  version,
  icon: './assets/icon.png',
  primaryColor: BRAND,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    // Not WRITE_EXTERNAL_STORAGE: before Android 10, the picker opens no camera without it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    description: 'Find an electronics repair shop, book, follow the repair and keep its record.',
  },
  plugins: [
    // Earlier plugins edit the native files later, so ours have the last word.
    [
      './plugins/withSecureTransport',
      { apiHost: api?.hostname, tlsPins: process.env.TLS_PINS, development },
    ],
    ...(development ? [] : ['./plugins/withoutMetroDiscovery']),
    './plugins/withoutRemotePush',
    ['expo-dev-client', { addGeneratedScheme: development }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Mendlane uses the camera to add photos of a device to its repair.',
        photosPermission: 'Mendlane adds the photos you choose to a repair.',
        microphonePermission: false,
      },
    ],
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
  extra: { apiOrigin: api?.origin, hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
