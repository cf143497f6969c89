import { Platform } from 'react-native';

/** How this phone is listed among signed-in devices. The server names a browser itself. */
export function phoneName(): string | undefined {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  if (Platform.OS !== 'android') return undefined;
  const name = `${Platform.constants.Brand} ${Platform.constants.Model}`;
  return name.charAt(0).toUpperCase() + name.slice(1);
}
