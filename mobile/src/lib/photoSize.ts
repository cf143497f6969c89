import { LIMITS } from '@mendlane/domain';
import type { Size } from './size';

export const JPEG_QUALITY = 0.8;

export class PhotoTooLarge extends Error {}

/** The size at which a photo is sent. A small one is never enlarged. */
export function sentSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export function checkPhotoBytes(bytes: number): void {
  if (bytes > LIMITS.photoBytes) throw new PhotoTooLarge();
}
