import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';
import { haptics } from '@/platform/haptics';

const NEWS_MS = 6000;

export const latestToast = createStore<ToastShowParams | null>(() => null);
const show = (toast: ToastShowParams) => latestToast.setState(toast, true);

export function toastSuccess(text: string): void {
  haptics.success();
  AccessibilityInfo.announceForAccessibility(text);
  show({ type: 'success', text1: text });
}

/** For when a change has been saved: says so, then closes what made it. */
export const toastThen = (text: string, close: () => void) => (): void => {
  toastSuccess(text);
  close();
};

export function toastFailure(text: string): void {
  haptics.failure();
  AccessibilityInfo.announceForAccessibility(text);
  show({ type: 'error', text1: text });
}

export const hideToast = (): void => Toast.hide();

export function toastNews(title: string, subject: string, open: () => void): void {
  haptics.commit();
  AccessibilityInfo.announceForAccessibility(`${title}. ${subject}`);
  const onPress = () => {
    hideToast();
    open();
  };
  show({ type: 'news', text1: title, text2: subject, visibilityTime: NEWS_MS, onPress });
}
