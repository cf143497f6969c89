import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import { visibleRepairs } from '../repairs/access';

type Id = string | Expression<string>;

/** A loose photo is its uploader's alone. An attached one belongs to its repair's two sides. */
export const visiblePhotos = (db: Db, { userId, ownerId }: { userId: Id; ownerId: Id }) =>
  db
    .selectFrom('photos')
    .where((eb) =>
      eb.or([
        eb('photos.repairId', 'is', null).and('photos.uploaderId', '=', userId),
        eb.exists(
          visibleRepairs(db, ownerId)
            .where('side.repairId', '=', sql.ref<string>('photos.repairId'))
            .select('side.repairId'),
        ),
      ]),
    );

const findIn = (column: 'image' | 'thumbnail') =>
  prepare((db, params: Placeholders<{ id: string; userId: string; ownerId: string }>) =>
    visiblePhotos(db, params)
      .where('photos.id', '=', params.id)
      .select((eb) => eb.ref(column).as('jpeg')),
  );

export const findPhoto = { full: findIn('image'), thumbnail: findIn('thumbnail') };
