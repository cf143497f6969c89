import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '@mendlane/domain';
import { beforeAll, expect, test } from 'vitest';
import { version } from '../../package.json';
import { inRoot } from '../paths';
import { prebuild } from './prebuild';

type Projects = Awaited<ReturnType<typeof prebuild>>;

const HOST = 'repairs.mendlane.example';
const EXPO_PUBLIC_API_URL = `https://${HOST}`;
const attributesOf = (elements: { $: Record<string, string> }[] = []) => elements.map(({ $ }) => $);
const filtersOf = ({ manifest }: Projects) => manifest.application[0].activity[0]['intent-filter'];
const androidLinks = (projects: Projects) =>
  filtersOf(projects).flatMap(({ data }) => attributesOf(data));
const appleSchemes = ({ info }: Projects) =>
  info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

let store: Projects;
beforeAll(async () => {
  const FIREBASE_DIR = await mkdtemp(join(tmpdir(), 'mendlane-firebase-'));
  await writeFile(join(FIREBASE_DIR, 'google-services.json'), '{}');
  await writeFile(join(FIREBASE_DIR, 'GoogleService-Info.plist'), '<plist><dict></dict></plist>');
  store = await prebuild({
    EXPO_PUBLIC_API_URL,
    FIREBASE_DIR,
    BUILD_NUMBER: '42',
    GOOGLE_MAPS_ANDROID_KEY: 'key',
  }).finally(() => rm(FIREBASE_DIR, { recursive: true }));
}, 120_000);

test('both stores get the package’s version and the same build number', () => {
  expect(store.gradle).toContain(`versionName "${version}"`);
  expect(store.gradle).toMatch(/versionCode 42\b/);
  expect(store.info).toMatchObject({
    CFBundleShortVersionString: version,
    CFBundleVersion: '42',
    ITSAppUsesNonExemptEncryption: false,
  });
});

test('the app asks only for what it uses, in its own words', () => {
  const asked = attributesOf(store.manifest['uses-permission'])
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => permission['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(store.manifest.application[0].$['android:allowBackup']).toBe('false');

  const prompts = Object.keys(store.info).filter((key) => key.endsWith('UsageDescription'));
  expect(prompts.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of prompts) expect(store.info[key]).toMatch(/^Mendlane .+\.$/);
  expect(store.info).not.toHaveProperty('UIBackgroundModes');
});

test.each(LANGUAGES)(
  'both phones offer %s, and an iPhone asks for permissions in it',
  async (code) => {
    const file = inRoot(`mobile/src/locales/${code}/permissions.json`);
    const { ios } = JSON.parse(await readFile(file, 'utf8'));
    for (const key of Object.keys(store.info).filter((name) => name.endsWith('UsageDescription'))) {
      expect(store.prompts[LANGUAGES.indexOf(code)].replaceAll('"', '')).toContain(
        `${key} = ${ios[key]};`,
      );
      expect(ios[key] === store.info[key]).toBe(code === 'en');
    }
    expect(store.info.CFBundleLocalizations).toContain(code);
    expect(store.androidLanguages).toContain(`android:name="${code}"`);
  },
);

test('Crashlytics starts with the app, with no push registration, analytics or advertising id', () => {
  expect(store.gradle).toContain('com.google.firebase.crashlytics');
  expect(store.appDelegate).toContain('FirebaseApp.configure()');
  expect(store.podfile).toContain('$RNFirebaseDisableSPM = true');
  expect(store.pods['ios.useFrameworks']).toBe('static');
  for (const name of ['messaging_auto_init', 'analytics_collection']) {
    expect(attributesOf(store.manifest.application[0]['meta-data'])).toContainEqual({
      'android:name': `firebase_${name}_enabled`,
      'android:value': 'false',
    });
  }
  expect(attributesOf(store.manifest['uses-permission'])).toContainEqual({
    'android:name': 'com.google.android.gms.permission.AD_ID',
    'tools:node': 'remove',
  });
});

test('iOS starts the app in a scene, and still hands it links', () => {
  const { UISceneConfigurations } = store.info.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  expect(store.appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
  expect(store.appDelegate).not.toMatch(/startReactNative|UIWindow\(frame/);
  expect(store.appDelegate).toContain('RCTLinkingManager.application(app, open: url');
  expect(store.appDelegate).toContain('RCTLinkingManager.application(application, continue:');
});

test('iOS keeps saved repairs and photos out of backups from the launch on', () => {
  expect(store.appDelegate).toMatch(
    /didFinishLaunching[^}]+\.documentDirectory[^}]+isExcludedFromBackup = true[^}]+setResourceValues/,
  );
});

test('an Android store build has no debug key to fall back on, and says so', () => {
  expect(store.gradle.match(/signingConfig signingConfigs\.debug/g)).toHaveLength(1);
  expect(store.gradle).toMatch(/debug \{\s+signingConfig signingConfigs\.debug/);
  expect(store.gradle).toMatch(/'androiddebugkey'.+\s+throw new GradleException\('A store build/);
});

test('Play offers the app to a tablet with no camera or location', () => {
  expect(attributesOf(store.manifest['uses-feature'])).toEqual(
    ['camera', 'camera.autofocus', 'location'].map((name) => ({
      'android:name': `android.hardware.${name}`,
      'android:required': 'false',
    })),
  );
});

// `expo install --fix` would go back to a version that does neither.
test('Android’s map inserts a marker among the others, and sets no padding before it is ready', async () => {
  const source = await readFile(
    inRoot('node_modules/react-native-maps/android/src/main/java/com/rnmaps/maps/MapView.java'),
    'utf8',
  );
  expect(source).toContain('features.add(index, mapFeature)');
  expect(source).toContain('if (map == null || super.getHeight() <= 0');
});

test('an iOS release writes its source map', () => {
  expect(store.xcode).toContain('SOURCEMAP_FILE = "$(PROJECT_DIR)/main.jsbundle.map";');
});

test('the privacy manifest is in the app, and declares crash data and no tracking', () => {
  expect(store.xcode).toContain('PrivacyInfo.xcprivacy in Resources');
  expect(store.privacy.NSPrivacyTracking).toBe(false);
  expect(store.privacy.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
      NSPrivacyCollectedDataTypeLinked: true,
    }),
  );
});

test('there is an icon for every place, and a splash for light and dark', () => {
  expect(store.appleIcon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  for (const icon of ['ic_launcher_foreground', 'ic_launcher_monochrome', 'notification_icon']) {
    expect(store.files).toContainEqual(expect.stringContaining(`-xxxhdpi/${icon}.`));
  }
  expect(store.nightColors).toContain('"splashscreen_background">#0b1019');
  expect(store.splashColors.colors.map(({ appearances }) => appearances?.[0].value)).toEqual([
    undefined,
    'dark',
  ]);
});

test('a release opens its scheme, and the server’s links under /app/ only', () => {
  expect(store.entitlements).toEqual({
    'com.apple.developer.associated-domains': [`applinks:${HOST}`],
  });
  expect(appleSchemes(store)).toEqual(['mendlane', 'app.mendlane']);
  expect(androidLinks(store)).toEqual([
    { 'android:scheme': 'mendlane' },
    { 'android:scheme': 'https', 'android:host': HOST, 'android:pathPrefix': '/app/' },
  ]);
  expect(filtersOf(store).at(-1).$['android:autoVerify']).toBe('true');
});

test('the development variant takes none of the release’s links, and has no Firebase', async () => {
  const dev = await prebuild({ EXPO_PUBLIC_API_URL, APP_VARIANT: 'development' });
  expect(dev.entitlements).toEqual({});
  expect(appleSchemes(dev)).toEqual(['mendlane-dev', 'app.mendlane.dev', 'exp+mendlane']);
  expect(androidLinks(dev).map((link) => link['android:scheme'])).toEqual([
    'mendlane-dev',
    'exp+mendlane',
  ]);
  expect(dev.gradle + dev.appDelegate).not.toMatch(/firebase/i);
});

test.each([
  ['a build number with a dot', { BUILD_NUMBER: '1.2' }, 'whole number'],
  [
    'a store build without Firebase',
    { BUILD_NUMBER: '2', GOOGLE_MAPS_ANDROID_KEY: 'key' },
    'store build needs',
  ],
  [
    'a store build without a map',
    { BUILD_NUMBER: '2', FIREBASE_DIR: 'firebase' },
    'store build needs',
  ],
])('%s is stopped', async (_, env, cause) => {
  await expect(prebuild(env)).rejects.toThrow(cause);
});
