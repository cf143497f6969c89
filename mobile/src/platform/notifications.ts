import * as Notifications from 'expo-notifications';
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
  return answer.canAskAgain ? 'undecided' : 'denied';
}

// Android's launchers mark an icon only for a posted notification, and the app posts none. The few
// that take a count would keep it for good, since expo-notifications never tells them of zero.
const hasBadge = Platform.OS === 'ios';

export const notifications: NotificationCenter = {
  permission: async () =>
    hasBadge ? read(await Notifications.getPermissionsAsync()) : 'unsupported',
  ask: () => Notifications.requestPermissionsAsync().then(read),
  setBadge: (count) => Notifications.setBadgeCountAsync(count),
  openSettings: () => Linking.openSettings(),
};
