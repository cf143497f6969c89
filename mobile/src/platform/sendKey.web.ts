import type { TextInputKeyPressEvent } from 'react-native';

/** Enter on a desktop, unless it adds a line (with Shift) or picks a word in an input method. */
export const isSendKey = ({ nativeEvent: press }: TextInputKeyPressEvent): boolean =>
  press instanceof KeyboardEvent &&
  press.key === 'Enter' &&
  !press.shiftKey &&
  !press.isComposing &&
  !window.matchMedia('(pointer: coarse)').matches;
