import type { TextInputKeyPressEvent } from 'react-native';

/** Enter on a desktop, unless it adds a line (with Shift). */
export const isSendKey = ({ nativeEvent: press }: TextInputKeyPressEvent): boolean =>
  press instanceof KeyboardEvent &&
  press.key === 'Enter' &&
  !press.shiftKey &&
  !window.matchMedia('(pointer: coarse)').matches;
