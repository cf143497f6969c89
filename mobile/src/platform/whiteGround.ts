import { requireNativeModule } from 'expo';
import type { ImageRef } from 'expo-image-manipulator';
import { JPEG_QUALITY } from '@/lib/photoSize';
import type { Jpeg } from './photoTypes';

/** See mobile/modules/white-ground, which only Android has. */
interface WhiteGround {
  toJpegAsync: (image: ImageRef, percent: number) => Promise<Jpeg>;
}

/** Android's JPEG encoder turns what is transparent black, and Expo's libraries can't fill it in. */
export const jpegOnWhite = (image: ImageRef): Promise<Jpeg> =>
  requireNativeModule<WhiteGround>('WhiteGround').toJpegAsync(
    image,
    Math.round(JPEG_QUALITY * 100),
  );
