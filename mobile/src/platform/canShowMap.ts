import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes an Android app that was built without a key. */
export const canShowMap =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
