import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { languages } from './plugins/languages';
import privacyManifests from './plugins/privacyManifest.json';
import { ios as prompts } from './src/locales/en/permissions.json';

const BRAND = '#2563eb';
const DARK_PAGE = '#0b1019';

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

// Apple and Google verify a claim to links only on a named host's default port.
const linkHost =
  !development && api?.port === '' && /\.[a-z][\w-]*$/.test(api.host) ? api.host : undefined;

const firebaseDir = process.env.FIREBASE_DIR;
if (firebaseDir && development) {
  throw new Error('Unset FIREBASE_DIR. The development variant sends no crash reports.');
}
const CRASHLYTICS_PLUGINS: ExpoConfig['plugins'] = [
  // Swift packages would need every pod to be linked dynamically.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const FIREBASE_PODS = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const storeBuild = process.env.BUILD_NUMBER;
if (storeBuild && !/^[1-9]\d{0,8}$/.test(storeBuild)) {
  throw new Error('BUILD_NUMBER must be a whole number from 1 to 999999999.');
}
if (storeBuild && !(firebaseDir && androidGoogleMapsApiKey)) {
  throw new Error(
    'A store build needs FIREBASE_DIR for crash reports and GOOGLE_MAPS_ANDROID_KEY for the map.',
  );
}
const buildNumber = Number(storeBuild) || 1;

const cameraPermission = prompts.NSCameraUsageDescription;

const config: ExpoConfig = {
  name: development ? 'Mendlane Dev' : 'Mendlane',
  slug: 'mendlane',
  scheme: development ? 'mendlane-dev' : 'mendlane',
  version,
  icon: './assets/icon.png',
  primaryColor: BRAND,
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    languages.map((code) => [code, `./src/locales/${code}/permissions.json`]),
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests,
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
    ...(firebaseDir && { googleServicesFile: `${firebaseDir}/GoogleService-Info.plist` }),
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND,
    },
    // Not WRITE_EXTERNAL_STORAGE: before Android 10, the picker opens no camera without it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'com.google.android.gms.permission.AD_ID',
    ],
    ...(linkHost && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: linkHost, pathPrefix: '/app/' },
        },
      ],
    }),
    ...(firebaseDir && { googleServicesFile: `${firebaseDir}/google-services.json` }),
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
    ...(storeBuild ? ['./plugins/withoutDebugKey'] : []),
    './plugins/withoutBackups',
    './plugins/withOptionalHardware',
    './plugins/withoutRemotePush',
    './plugins/withSourceMap',
    ['expo-dev-client', { addGeneratedScheme: development }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: false },
        // Built with Xcode 27, an app without the scene lifecycle stops at launch.
        ios: { enableSceneSupport: true, ...(firebaseDir && FIREBASE_PODS) },
      },
    ],
    ...(firebaseDir ? CRASHLYTICS_PLUGINS : []),
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND }],
    'expo-font',
    ['expo-localization', { supportedLocales: languages }],
    'expo-sqlite',
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links CoreMotion regardless, and the App Store then insists on a sentence.
        motionUsagePermission: prompts.NSMotionUsageDescription,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_PAGE },
      },
    ],
  ],
  extra: {
    apiOrigin: api?.origin,
    hasFirebase: Boolean(firebaseDir),
    hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey),
  },
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
