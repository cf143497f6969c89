import { Linking, Platform } from 'react-native';

export const dial = (e164: string): Promise<unknown> => Linking.openURL(`tel:${e164}`);

/** By address, which the maps app places at the door; our own pin may be a postcode's centre. */
export function openDirections(address: string): Promise<unknown> {
  const destination = encodeURIComponent(address);
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${destination}`,
      android: `geo:0,0?q=${destination}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    }),
  );
}

export const openSite = (url: string): Promise<unknown> => Linking.openURL(url);

export function composeMail(address: string, subject: string): Promise<unknown> {
  const to = address.split('@').map(encodeURIComponent).join('@');
  return Linking.openURL(`mailto:${to}?subject=${encodeURIComponent(subject)}`);
}
