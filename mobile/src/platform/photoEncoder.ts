import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { checkPhotoBytes, JPEG_QUALITY, sentSize } from '@/lib/photoSize';
import type { Jpeg } from './photoTypes';

/** Turns what the picker gave into the JPEG that is sent, and removes the working copies. */
export async function encodePhoto(pickedUri: string): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(pickedUri);
  const inMemory: { release: () => void }[] = [context];
  const copies = pickedUri.startsWith(Paths.cache.uri) ? [new File(pickedUri)] : [];
  try {
    // Measured once it is upright, as a camera stores a portrait on its side.
    const upright = await context.renderAsync();
    inMemory.push(upright);
    const resized = await context.resize(sentSize(upright)).renderAsync();
    inMemory.push(resized);

    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(uri);
    copies.push(file);
    checkPhotoBytes(file.size);
    return await file.bytes();
  } finally {
    for (const image of inMemory) image.release();
    for (const file of copies) if (file.exists) file.delete();
  }
}
