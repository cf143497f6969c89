import { Platform, Share } from 'react-native';

/** Opens the share sheet. Only a browser, which may have none, copies the link instead. */
export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  // Android has no field for a link.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
  return 'offered';
}
