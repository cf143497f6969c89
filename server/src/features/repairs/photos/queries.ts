import { prepare, type Placeholders } from '../../../db/prepare';
import { visiblePhotos } from '../visible-photos';

const findIn = (column: 'image' | 'thumbnail') =>
  prepare((db, params: Placeholders<{ id: string; userId: string; partyId: string }>) =>
    visiblePhotos(db, params)
      .innerJoin('photoBytes', 'photoBytes.digest', 'photos.digest')
      .where('photos.id', '=', params.id)
      .select((eb) => eb.ref(column).as('jpeg')),
  );

export const findPhoto = { full: findIn('image'), thumbnail: findIn('thumbnail') };
