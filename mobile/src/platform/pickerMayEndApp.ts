import { Platform } from 'react-native';

/** Android's camera and picker are other apps, and it may end this one to make room for them. */
export const pickerMayEndApp = Platform.OS === 'android';
