import { device } from '../device';

export async function getPermissionsAsync() {
  const { permission } = device.notifications;
  return { granted: permission === 'granted', canAskAgain: permission !== 'blocked' };
}

export async function requestPermissionsAsync() {
  const { notifications } = device;
  notifications.prompts += 1;
  notifications.permission = notifications.answer;
  return getPermissionsAsync();
}

export async function setBadgeCountAsync(count: number) {
  device.notifications.badge = count;
  return true;
}
