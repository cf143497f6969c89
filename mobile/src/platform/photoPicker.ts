import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export async function readPhotoAccess(): Promise<'granted' | 'askable' | 'blocked'> {
  const [camera, library] = await Promise.all([
    ImagePicker.getCameraPermissionsAsync(),
    ImagePicker.getMediaLibraryPermissionsAsync(),
  ]);
  if ([camera, library].some(({ granted, canAskAgain }) => !granted && !canAskAgain)) {
    return 'blocked';
  }
  return camera.granted ? 'granted' : 'askable';
}

const urisOf = ({ assets }: ImagePicker.ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

/** The system's library picker hands over only what is chosen, so it needs no permission. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<string[] | 'denied'> {
  if (source === 'library') {
    return urisOf(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
        orderedSelection: true,
      }),
    );
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  return urisOf(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

/** What was picked while the app was ended. It is handed over once. */
export async function recoverPhotos(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result ? urisOf(result) : [];
}
