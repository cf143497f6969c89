import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from 'react-native';
import { haptics } from '@/platform/haptics';
import { useIsLocked } from './FormLock';
import { noteTap } from './TapShield';

interface Props extends Omit<PressableProps, 'onPress'> {
  ref?: Ref<View>;
  onPress: () => void;
  haptic?: 'select' | 'commit';
}

/** The base of every control: a role, press feedback and an optional haptic. */
export function Tappable({ onPress, haptic, role = 'button', className = '', ...rest }: Props) {
  const locked = useIsLocked();
  // For the Enter key, react-native-web passes the browser's own event.
  const press = (tap?: Partial<GestureResponderEvent>) => {
    noteTap(tap?.nativeEvent?.pageX, tap?.nativeEvent?.pageY);
    if (haptic) haptics[haptic]();
    onPress();
  };
  // react-native-web answers the space bar on buttons alone, not on radios, checkboxes or tabs.
  const onKeyDown = (event: { key: string; preventDefault: () => void }) => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      onPress={press}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
      {...(locked && { disabled: true })}
    />
  );
}
