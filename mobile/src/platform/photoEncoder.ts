import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { checkPhotoBytes, JPEG_QUALITY, sentSize } from '@/lib/photoSize';
import type { Jpeg } from './photoTypes';
import { jpegOnWhite } from './whiteGround';

// The picker names its copy by the picture's type.
const MAY_BE_TRANSPARENT = /\.(png|gif|webp)$/;

/** Turns what the picker gave into the JPEG that is sent, and removes the working copies. */
export async function encodePhoto(pickedUri: string): Promise<Jpeg> {
  const inMemory: { release: () => void }[] = [];
  const copies = pickedUri.startsWith(Paths.cache.uri) ? [new File(pickedUri)] : [];

  async function toJpeg(image: ImageRef): Promise<Jpeg> {
    if (Platform.OS === 'android' && MAY_BE_TRANSPARENT.test(pickedUri)) return jpegOnWhite(image);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(uri);
    copies.push(file);
    return file.bytes();
  }

  try {
    const context = ImageManipulator.manipulate(pickedUri);
    inMemory.push(context);
    // Measured once it is upright, as a camera stores a portrait on its side.
    const upright = await context.renderAsync();
    inMemory.push(upright);
    const resized = await context.resize(sentSize(upright)).renderAsync();
    inMemory.push(resized);

    const jpeg = await toJpeg(resized);
    checkPhotoBytes(jpeg.byteLength);
    return jpeg;
  } finally {
    for (const image of inMemory) image.release();
    for (const file of copies) if (file.exists) file.delete();
  }
}
