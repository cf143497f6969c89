import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const FEATURES = ['camera', 'camera.autofocus', 'location'].map(
  (name) => `android.hardware.${name}`,
);

/** Play reads a permission as a need, and would hide the app from a counter tablet with no rear camera. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter(({ $ }) => !FEATURES.includes($['android:name'])),
      ...FEATURES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' as const },
      })),
    ];
    return mod;
  });

export default withOptionalHardware;
