import { AccessibilityInfo, type View } from 'react-native';

/** Takes the screen reader to something that is not a field. */
export function moveFocus(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
