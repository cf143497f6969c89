import { LIMITS } from '@mendlane/domain';
import pLimit from 'p-limit';
import type { SharpOptions } from 'sharp';
import { Refusal, refuseField } from '../../../http/refusal';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// Half of Node's worker threads, which compression and name lookups need too.
const decoding = pLimit(2);
const MOST_WAITING = 64;

interface RedrawnPhoto {
  image: Buffer;
  thumbnail: Buffer;
}

/** The library is large, so it is loaded with the first photo. */
async function open(jpeg: Buffer, options: SharpOptions) {
  const { default: sharp } = await import('sharp');
  return sharp(jpeg, options);
}

/** sharp writes sRGB and no metadata, so a photo's position and camera are left behind. */
const redraw = async (jpeg: Buffer, side: number, quality: number) =>
  (await open(jpeg, { autoOrient: true, failOn: 'error' }))
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();

function refuseAsDamaged(): never {
  throw refuseField('photo_damaged', 'photo');
}

async function decode(upload: Buffer): Promise<RedrawnPhoto> {
  // This reads the header alone, so a small file that would unpack to gigabytes never does.
  const photo = await open(upload, { limitInputPixels: false });
  const header = await photo.metadata().catch(refuseAsDamaged);
  if (header.width * header.height > LIMITS.photoPixels) {
    throw refuseField('photo_too_large', 'photo');
  }
  const image = await redraw(upload, LIMITS.photoSide, 82).catch(refuseAsDamaged);
  return { image, thumbnail: await redraw(image, LIMITS.thumbnailSide, 75) };
}

/** Makes the two sizes that are kept. The uploaded bytes themselves never are. */
export async function redrawPhoto(upload: Buffer): Promise<RedrawnPhoto> {
  // Checked here, so that none of sharp's other decoders ever sees an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw refuseField('photo_not_jpeg', 'photo');
  }
  if (decoding.pendingCount >= MOST_WAITING) {
    throw new Refusal('unavailable', { retryAfterSeconds: 2 });
  }
  return decoding(decode, upload);
}
