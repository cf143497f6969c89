import { photoIdOf, shopPhotoPathOf, type Shop } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { refuseField } from '../../../http/refusal';

type Pictures = Pick<Shop, 'logoPath' | 'photoPaths'>;

const onShop = (path: string) => shopPhotoPathOf(photoIdOf(path));

/** What the pictures of a request will be called on the shop. */
export const picturesOf = ({ logoPath, photoPaths }: Pictures): Pictures => ({
  logoPath: logoPath && onShop(logoPath),
  photoPaths: photoPaths && [...new Set(photoPaths.map(onShop))],
});

export const pictureIdsOf = ({ logoPath, photoPaths = [] }: Pictures): string[] => [
  ...new Set([...(logoPath ? [logoPath] : []), ...photoPaths].map(photoIdOf)),
];

/** Gives a saved shop the uploads that it now names, and deletes the pictures that it does not. */
export async function storePictures(
  trx: Trx,
  shop: Pictures & { id: string },
  uploaderId: string,
): Promise<void> {
  const ids = pictureIdsOf(shop);
  const { rows: kept } = await sql<{ id: string }>`
    with dropped as (delete from shop_photos where shop_id = ${shop.id} and id <> all(${ids}))
    select id from shop_photos where shop_id = ${shop.id}`.execute(trx);

  for (const id of ids.filter((wanted) => !kept.some((photo) => photo.id === wanted))) {
    const { rows } = await sql`
      with upload as (
        delete from photos where id = ${id} and uploader_id = ${uploaderId} and repair_id is null
        returning id, digest)
      insert into shop_photos (id, shop_id, image, thumbnail)
      select id, ${shop.id}::uuid, image, thumbnail from upload join photo_bytes using (digest)
      on conflict do nothing returning id`.execute(trx);
    const field = shopPhotoPathOf(id) === shop.logoPath ? 'logoPath' : 'photoPaths';
    if (rows.length === 0) throw refuseField('photo_missing', field);
  }
}
