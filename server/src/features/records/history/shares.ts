import { DAY_MS, LIMITS, type NewShare, type Share } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { lockRows } from '../../../db/lock';
import { prepare, type Placeholders } from '../../../db/prepare';
import type { Tables } from '../../../db/tables';
import { transact } from '../../../db/transact';
import { invalidField, Refusal, refuseField } from '../../../http/refusal';
import { randomText } from '../../../random';
import type { Services } from '../../../services';
import { readUser } from '../../account/auth/users';
import { readDevice } from '../devices/queries';
import { readHistory } from './facts';

// No dash or underscore, which chat apps drop from the end of a link.
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 24;
export const TOKEN_FORMAT = /^[a-z\d]+$/i;

export interface OwnDevice {
  ownerId: string;
  deviceId: string;
}

export const sharePath = (token: string): string => `/history/${token}`;

const toShare = ({ settings }: Services, row: Tables['deviceShares']): Share => ({
  id: row.id,
  url: new URL(sharePath(row.token), settings.PUBLIC_URL).href,
  notesOf: row.notesOf,
  createdAt: row.createdAt.toISOString(),
  expiresAt: row.expiresAt.toISOString(),
});

const sharesOf = (db: Db, deviceId: string) =>
  db.selectFrom('deviceShares').selectAll().where('deviceId', '=', deviceId);

export const findLiveShare = prepare(
  (db, { token, now }: Placeholders<{ token: string; now: Date }>) =>
    db
      .selectFrom('deviceShares')
      .selectAll()
      .where('token', '=', token)
      .where('expiresAt', '>', now),
);

/** Those that still work, newest first. */
export async function liveShares(services: Services, { ownerId, deviceId }: OwnDevice) {
  const rows = await sharesOf(services.db, deviceId)
    .where('ownerId', '=', ownerId)
    .where('expiresAt', '>', services.clock())
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map((row) => toShare(services, row));
}

export const createShare = (services: Services, device: OwnDevice, { id, notesOf }: NewShare) =>
  transact(services, async (trx) => {
    const { ownerId, deviceId } = device;
    await lockRows(trx, { users: [ownerId] });
    // Refuses an account that was deleted while this waited.
    await readUser(trx, ownerId);
    await readDevice(trx, ownerId, deviceId);
    const earlier = await sharesOf(trx, deviceId).where('id', '=', id).executeTakeFirst();
    if (earlier) return { created: false, share: toShare(services, earlier) };

    const now = services.clock();
    const live = await sharesOf(trx, deviceId).where('expiresAt', '>', now).execute();
    if (live.length >= LIMITS.shares) throw new Refusal('share_limit');
    const { history } = await readHistory(trx, { ...device, notesOf: [] }, now);
    const listed = new Set(history.entries.map((entry) => entry.id));
    if (notesOf?.some((repairId) => !listed.has(repairId))) {
      throw invalidField('notesOf', 'not_in_history');
    }

    const row = await trx
      .insertInto('deviceShares')
      .values({
        id,
        ...device,
        token: randomText(TOKEN_ALPHABET, TOKEN_LENGTH),
        notesOf: [...new Set(notesOf)],
        createdAt: now,
        expiresAt: new Date(now.getTime() + LIMITS.shareDays * DAY_MS),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => refuseField('id_taken', 'id'));
    return { created: true, share: toShare(services, row) };
  });

/** The row stays for now, so that a late repeat of its making cannot bring the link back. */
export async function revokeShare({ db }: Services, { ownerId, deviceId }: OwnDevice, id: string) {
  await readDevice(db, ownerId, deviceId);
  await db
    .updateTable('deviceShares')
    .set((eb) => ({ expiresAt: eb.ref('createdAt') }))
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .execute();
}

export async function sweepShares({ db, clock }: Services): Promise<void> {
  const expired = new Date(clock().getTime() - LIMITS.shareDays * DAY_MS);
  await db.deleteFrom('deviceShares').where('createdAt', '<=', expired).execute();
}
