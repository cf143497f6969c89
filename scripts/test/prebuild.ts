import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '@mendlane/domain';
import sharp from 'sharp';
import { glob } from 'tinyglobby';
import { afterAll } from 'vitest';
import { inRoot } from '../paths';
import { runProgram } from '../run-program';

const fromApp = createRequire(inRoot('mobile/package.json'));
const { XML } = fromApp('expo/config-plugins');
const plist = fromApp('@expo/plist').default;

const COPIED = [
  'package.json',
  'mobile/package.json',
  'mobile/app.config.ts',
  'mobile/plugins',
  'mobile/assets',
  'mobile/src/locales',
];
const RELEASE = {
  APP_VARIANT: undefined,
  TLS_PINS: undefined,
  BUILD_NUMBER: undefined,
  FIREBASE_DIR: undefined,
  GOOGLE_MAPS_ANDROID_KEY: undefined,
  EXPO_PUBLIC_API_URL: 'https://api.mendlane.example:8443',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

// Expo keeps the icons that it has resized here, which is most of a first prebuild's work.
const expoFolder = await mkdtemp(join(tmpdir(), 'mendlane-expo-'));
afterAll(() => rm(expoFolder, { recursive: true }));

/** Generates the native projects in a temporary copy of the app, and reads their settings. */
export async function prebuild(env: NodeJS.ProcessEnv = {}) {
  const copy = await mkdtemp(join(tmpdir(), 'mendlane-prebuild-'));
  const cwd = join(copy, 'mobile');
  const find = async (pattern: string) => (await glob(pattern, { cwd, absolute: true }))[0];
  const read = async (pattern: string) => readFile(await find(pattern), 'utf8');
  const readAndroid = async (file: string) =>
    XML.parseXMLAsync(await read(`android/app/src/main/${file}`));
  try {
    for (const path of COPIED) await cp(inRoot(path), join(copy, path), { recursive: true });
    for (const path of ['node_modules', 'mobile/node_modules'])
      await symlink(inRoot(path), join(copy, path));
    await symlink(expoFolder, join(cwd, '.expo'));
    const template = inRoot('node_modules/expo/template.tgz');
    await runProgram('expo', ['prebuild', '--no-install', '--template', template], {
      cwd,
      env: { ...RELEASE, ...env },
    });
    return {
      manifest: (await readAndroid('AndroidManifest.xml')).manifest,
      network: (await readAndroid('res/xml/network_security_config.xml'))[
        'network-security-config'
      ],
      gradle: await read('android/app/build.gradle'),
      info: plist.parse(await read('ios/*/Info.plist')),
      prompts: await Promise.all(
        LANGUAGES.map((code) => read(`ios/**/${code}.lproj/InfoPlist.strings`)),
      ),
      androidLanguages: await read('android/app/src/main/res/xml/locales_config.xml'),
      entitlements: plist.parse(await read('ios/*/*.entitlements')),
      podfile: await read('ios/Podfile'),
      pods: JSON.parse(await read('ios/Podfile.properties.json')),
      appDelegate: await read('ios/*/AppDelegate.swift'),
      privacy: plist.parse(await read('ios/*/PrivacyInfo.xcprivacy')),
      nightColors: await read('android/app/src/main/res/values-night/colors.xml'),
      splashColors: JSON.parse(await read('ios/**/SplashScreenBackground.colorset/Contents.json')),
      appleIcon: await sharp(await find('ios/**/AppIcon.appiconset/*.png')).metadata(),
      files: await glob('{android,ios}/**', { cwd }),
      xcode: await read('ios/*.xcodeproj/project.pbxproj'),
    };
  } finally {
    await rm(copy, { recursive: true });
  }
}
