import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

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

async function ask(): Promise<NotificationPermission> {
  // Android shows no prompt until the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('updates', {
      name: t('updates.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return read(await Notifications.requestPermissionsAsync());
}

export const notifications: NotificationCenter = {
  permission: () => Notifications.getPermissionsAsync().then(read),
  ask,
  setBadge: (count) => Notifications.setBadgeCountAsync(count),
  openSettings: () => Linking.openSettings(),
};
