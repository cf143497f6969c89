import { Linking, Platform } from 'react-native';

export const dial = (e164: string): Promise<unknown> => Linking.openURL(`tel:${e164}`);

/** To an address, or to "latitude,longitude". */
export function openDirections(place: string): Promise<unknown> {
  const destination = encodeURIComponent(place);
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
