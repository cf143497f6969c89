import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

export type NotificationPermission = 'undecided' | 'granted' | 'denied' | 'unsupported';

export interface NotificationCenter {
  permission: () => Promise<NotificationPermission>;
  ask: () => Promise<NotificationPermission>;
  setBadge: (count: number) => Promise<unknown>;
  /** A page cannot open its browser's settings. */
  openSettings?: () => Promise<void>;
}

function read(answer: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (answer.granted) return 'granted';
  // Android reports "denied" before it has ever asked.
  return answer.canAskAgain ? 'undecided' : 'denied';
}

export const notifications: NotificationCenter = {
  permission: () => Notifications.getPermissionsAsync().then(read),
  ask: () => Notifications.requestPermissionsAsync().then(read),
  setBadge: (count) => Notifications.setBadgeCountAsync(count),
  openSettings: () => Linking.openSettings(),
};
