import { checkPhotoBytes, JPEG_QUALITY, sentSize } from '@/lib/photoSize';
import type { Jpeg } from './photoTypes';

/** On a canvas: in a browser, expo-image-manipulator resizes in JavaScript and stalls the page. */
export async function encodePhoto(pickedUri: string): Promise<Jpeg> {
  const image = Object.assign(new Image(), { src: pickedUri });
  await image.decode().finally(() => URL.revokeObjectURL(pickedUri));

  const { width, height } = sentSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas.');
  // Or what is transparent would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  checkPhotoBytes(jpeg.size);
  return new Uint8Array(await jpeg.arrayBuffer());
}
