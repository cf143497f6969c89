import { photoIdOf } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';
import { findShopPhoto } from '../../shop/photos/queries';

export const countApprovedShops = prepare(
  () => sql<{ count: number }>`select count(*)::integer from shops where approved`,
);

// One row, since ten thousand would take the event loop far longer to read.
export const approvedIdsFrom = prepare(
  (_, { limit, offset }: Placeholders<{ limit: number; offset: number }>) => sql<{
    ids: string[] | null;
  }>`
    select json_agg(id) as ids
    from (
      select id from shops where approved
      order by id limit ${limit} offset ${offset}
    ) as part`,
);

export async function findPicture(db: Db, path?: string | null): Promise<Buffer | undefined> {
  if (!path) return undefined;
  const [photo] = await findShopPhoto.full(db, { id: photoIdOf(path) });
  return photo?.jpeg;
}
