import { device } from '../device';

export { PermissionStatus } from 'expo';
export const Accuracy = { Balanced: 3, High: 4 };

export async function getForegroundPermissionsAsync() {
  const { permission } = device.location;
  return {
    status: permission === 'blocked' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'blocked',
  };
}

export async function requestForegroundPermissionsAsync() {
  const { location } = device;
  if (location.permission === 'undetermined' || location.permission === 'denied') {
    location.prompts += 1;
    location.permission = location.answer;
  }
  return getForegroundPermissionsAsync();
}

export const hasServicesEnabledAsync = async () => device.location.switchedOn;
export const getLastKnownPositionAsync = async () => device.location.lastKnown;

export const getCurrentPositionAsync = () =>
  new Promise((resolve) => {
    const { position } = device.location;
    if (position) resolve({ coords: { latitude: position.lat, longitude: position.lng } });
  });
