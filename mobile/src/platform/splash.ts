import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONTS } from '@/theme/fonts';

export const holdSplash = (): void => void SplashScreen.preventAutoHideAsync();

export const hideSplash = (): void => SplashScreen.hide();

/** Keeps the splash until the app is ready and has its fonts. Says whether that time has come. */
export function useSplashUntil(ready: boolean): boolean {
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const loaded = ready && (fontsLoaded || fontFailure !== null);
  useEffect(() => {
    if (loaded) hideSplash();
  }, [loaded]);
  return loaded;
}
