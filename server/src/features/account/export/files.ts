import { LIMITS, type Message, type Page, type Repair } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { translator } from '../../../i18n';
import { findWrittenReviews } from '../../discovery/reviews/personal-data';
import { readSlipTerms } from '../../records/slip-terms';
import type { RepairKey } from '../../repairs/access';
import { listMessagesJson } from '../../repairs/messages/queries';
import { findPhoto } from '../../repairs/photos/queries';
import { readRepairJson } from '../../repairs/queries';
import { findShopPhoto } from '../../shop/photos/queries';
import { pictureIdsOf } from '../../shop/photos/store';
import { findBookedRepairs, findLoosePhotoIds, findWorkDays, readAccount } from './queries';

const readable = (value: unknown) => JSON.stringify(value, null, 2);

async function* threadText(db: Db, key: RepairKey) {
  let cursor: string | undefined;
  do {
    const json = await listMessagesJson(db, key, { cursor, limit: LIMITS.pageSize });
    const { items, next } = JSON.parse(String(json)) as Page<Message>;
    yield `${cursor ? ',' : '['}\n${items.map(readable).join(',\n')}`;
    cursor = next ?? undefined;
  } while (cursor);
  yield '\n]';
}

/** The person is the party throughout, never their shop, so staff get nothing of a customer's. */
export async function* personalFiles(db: Db, userId: string) {
  async function* photos(folder: string, ids: string[]) {
    for (const id of ids) {
      const [photo] = await findPhoto.full(db, { id, userId, partyId: userId });
      if (photo) yield { name: `${folder}photos/${id}.jpg`, input: photo.jpeg };
    }
  }

  const account = await readAccount(db, userId);
  yield { name: 'README.txt', input: translator(account.profile.locale)('dataGuide') };
  yield { name: 'account.json', input: readable(account) };
  for (const id of account.shop && 'photoPaths' in account.shop ? pictureIdsOf(account.shop) : []) {
    const [photo] = await findShopPhoto.full(db, { id });
    if (photo) yield { name: `shop-photos/${id}.jpg`, input: photo.jpeg };
  }
  const reviews = await findWrittenReviews(db, userId);
  if (reviews.length > 0) yield { name: 'reviews.json', input: readable(reviews) };
  const workDays = await findWorkDays(db, userId);
  if (workDays.length > 0) yield { name: 'work.json', input: readable(workDays) };
  yield* photos('', await findLoosePhotoIds(db, userId));

  for (const { id, reference, messageCount, photoIds } of await findBookedRepairs(db, userId)) {
    const key = { id, partyId: userId };
    const folder = `repairs/${reference}/`;
    const repair = JSON.parse(await readRepairJson(db, key)) as Repair;
    const slipTerms = await readSlipTerms(db, id);
    yield { name: `${folder}repair.json`, input: readable({ ...repair, slipTerms }) };
    if (messageCount > 0) yield { name: `${folder}messages.json`, input: threadText(db, key) };
    yield* photos(folder, photoIds);
  }
}
