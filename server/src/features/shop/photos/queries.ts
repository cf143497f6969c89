import { prepare, type Placeholders } from '../../../db/prepare';

const findIn = (column: 'image' | 'thumbnail') =>
  prepare((db, { id }: Placeholders<{ id: string }>) =>
    db
      .selectFrom('shopPhotos')
      .innerJoin('shops', 'shops.id', 'shopPhotos.shopId')
      .where('shopPhotos.id', '=', id)
      .select((eb) => ['shopId', 'approved', eb.ref(column).as('jpeg')]),
  );

export const findShopPhoto = { full: findIn('image'), thumbnail: findIn('thumbnail') };
