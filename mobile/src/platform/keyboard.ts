import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export const keyboardHeight = (): number =>
  KeyboardController.isVisible() ? KeyboardController.state().height : 0;

export const useIsKeyboardShown = (): boolean => useKeyboardState(({ isVisible }) => isVisible);
