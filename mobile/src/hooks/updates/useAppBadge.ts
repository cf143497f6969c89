import { useEffect } from 'react';
import { notifications } from '@/platform/notifications';
import { useNotificationPermission } from './useNotificationPermission';
import { useUnreadCount } from './useUpdates';

// Some launchers and browsers refuse a badge. The bell has the same news.
const showBadge = (count: number): void =>
  void notifications.setBadge(count).catch(() => undefined);

/** Keeps the unread count on the app icon, until sign-out unmounts it. */
export function useAppBadge(): void {
  const unread = useUnreadCount();
  const granted = useNotificationPermission().permission === 'granted';

  useEffect(() => {
    if (granted) showBadge(unread);
  }, [granted, unread]);
  useEffect(() => () => showBadge(0), []);
}
