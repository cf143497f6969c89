import type { NotificationCenter } from './notifications';

const supported = 'Notification' in window && 'setAppBadge' in navigator;

const read = (answer: NotificationPermission) => (answer === 'default' ? 'undecided' : answer);

export const notifications: NotificationCenter = {
  permission: () => Promise.resolve(supported ? read(Notification.permission) : 'unsupported'),
  ask: () => Notification.requestPermission().then(read),
  setBadge: (count) => (supported ? navigator.setAppBadge(count) : Promise.resolve()),
};
