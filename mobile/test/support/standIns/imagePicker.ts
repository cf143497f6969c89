import { File, Paths } from 'expo-file-system';
import { device } from '../device';

const describe = (permission: string) => ({
  status: permission === 'blocked' ? 'denied' : permission,
  granted: permission === 'granted',
  canAskAgain: permission !== 'blocked',
});

export const getCameraPermissionsAsync = async () => describe(device.photos.camera);
export const getMediaLibraryPermissionsAsync = async () => describe(device.photos.library);

export async function requestCameraPermissionsAsync() {
  const { photos } = device;
  if (photos.camera === 'undetermined' || photos.camera === 'denied') photos.camera = photos.answer;
  return describe(photos.camera);
}

/** Like the real picker, copies each choice to the cache folder. A picture here is its JSON. */
export async function launchImageLibraryAsync() {
  await device.photos.picking;
  const assets = device.photos.chosen.map((picture) => {
    const file = new File(Paths.cache, `${crypto.randomUUID()}.${picture.format}`);
    file.write(JSON.stringify(picture));
    return { uri: file.uri };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export async function launchCameraAsync() {
  if (device.photos.camera !== 'granted') throw new Error('Missing camera permission');
  return launchImageLibraryAsync();
}

export async function getPendingResultAsync() {
  const { pending } = device.photos;
  device.photos.pending = false;
  return pending ? launchImageLibraryAsync() : null;
}
