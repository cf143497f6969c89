// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const keyboardHeight = (): number => 0;

export const useIsKeyboardShown = (): boolean => false;
