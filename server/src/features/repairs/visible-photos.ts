import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/database';
import { visibleRepairs } from './access';

type Id = string | Expression<string>;

/** A loose photo is its uploader's alone. An attached one belongs to its repair's two sides. */
export const visiblePhotos = (db: Db, { userId, partyId }: { userId: Id; partyId: Id }) =>
  db
    .selectFrom('photos')
    .where((eb) =>
      eb.or([
        eb('photos.repairId', 'is', null).and('photos.uploaderId', '=', userId),
        eb.exists(
          visibleRepairs(db, partyId)
            .where('side.repairId', '=', sql.ref<string>('photos.repairId'))
            .select('side.repairId'),
        ),
      ]),
    );
