import Toast from 'react-native-toast-message';
import { haptics } from '@/platform/haptics';

export function toastSuccess(text: string): void {
  haptics.success();
  Toast.show({ type: 'success', text1: text });
}

export function toastFailure(text: string): void {
  haptics.failure();
  Toast.show({ type: 'error', text1: text });
}
