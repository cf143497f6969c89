import { execFileSync } from 'node:child_process';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { injectData, setupAllComponents } from 'react-native-css-interop/test';

/** Jest ignores class names. This compiles them as Metro does for a phone, and applies them. */
export function applyPhoneStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  beforeEach(() => {
    setupAllComponents();
    injectData(styles);
  });
}
