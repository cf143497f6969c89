import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { checkPhotoBytes, JPEG_QUALITY, sentSize } from '@/lib/photoSize';
import { onWhiteGround } from '@/lib/whiteGround';
import type { Jpeg } from './photoTypes';

// The picker names its copy by the picture's type.
const MAY_BE_TRANSPARENT = /\.(png|gif|webp)$/;
// Ample for a logo, and few enough pixels to go through in JavaScript.
const TRANSPARENT_SIDE = 640;

/** Turns what the picker gave into the JPEG that is sent, and removes the working copies. */
export async function encodePhoto(pickedUri: string): Promise<Jpeg> {
  const inMemory: { release: () => void }[] = [];
  const copies = pickedUri.startsWith(Paths.cache.uri) ? [new File(pickedUri)] : [];

  async function redraw(source: string, format: SaveFormat, longestSide?: number): Promise<File> {
    const context = ImageManipulator.manipulate(source);
    inMemory.push(context);
    // Measured once it is upright, as a camera stores a portrait on its side.
    const upright = await context.renderAsync();
    inMemory.push(upright);
    const resized = await context.resize(sentSize(upright, longestSide)).renderAsync();
    inMemory.push(resized);

    const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
    const file = new File(uri);
    copies.push(file);
    return file;
  }

  /** Android's JPEG encoder turns what is transparent black, and the library can't fill it in. */
  async function opaqueUri(): Promise<string> {
    if (Platform.OS !== 'android' || !MAY_BE_TRANSPARENT.test(pickedUri)) return pickedUri;
    const png = await redraw(pickedUri, SaveFormat.PNG, TRANSPARENT_SIDE);
    const filledIn = onWhiteGround(await png.bytes());
    if (!filledIn) return pickedUri;
    png.write(filledIn);
    return png.uri;
  }

  try {
    const jpeg = await redraw(await opaqueUri(), SaveFormat.JPEG);
    checkPhotoBytes(jpeg.size);
    return await jpeg.bytes();
  } finally {
    for (const image of inMemory) image.release();
    for (const file of copies) if (file.exists) file.delete();
  }
}
