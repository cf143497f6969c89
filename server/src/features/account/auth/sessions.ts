import { hash, randomBytes } from 'node:crypto';
import { MINUTE_MS, SIGN_IN } from '@mendlane/domain';
import type { Db, Trx } from '../../../db/database';
import { prepareLookup } from '../../../db/lookup';
import { prepare, type Placeholders } from '../../../db/prepare';
import { Refusal } from '../../../http/refusal';
import type { Caller } from '../../../http/session';
import type { Services } from '../../../services';
import type { SessionDevice } from './device';
import { closeSessions, findWhyEnded, hasLapsed, isAlive, WHY_ENDED } from './ended-sessions';
import { isLocked } from './users';

const TOKEN_BYTES = 32;
// Noting every use would turn each read into a write.
const NOTE_USE_EVERY_MS = 5 * MINUTE_MS;

export const hashToken = (token: string) => hash('sha256', token, 'buffer');

export const tokenFor = (userId: string, secret: Buffer = randomBytes(TOKEN_BYTES)) =>
  `${userId}.${secret.toString('base64url')}`;

const findSession = prepareLookup(
  { tokenHash: 'bytea' },
  (db, { tokenHash }: Placeholders<{ tokenHash: Buffer }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('shopStaff', 'shopStaff.userId', 'users.id')
      .select(['users.id', 'users.role', 'shopId', 'shopStaff.role as shopRole'])
      .select(['borrowed', 'lastUsedAt', 'sessions.createdAt'])
      .where('tokenHash', '=', tokenHash)
      .where((eb) => eb.not(isLocked)),
);

// A read must not wait for whoever has the row. The next call notes the use instead.
const noteUse = prepare(
  (db, { tokenHash, now }: Placeholders<{ tokenHash: Buffer; now: Date }>) => {
    const unlessLocked = db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('tokenHash', '=', tokenHash)
      .forNoKeyUpdate()
      .skipLocked();
    return db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', unlessLocked);
  },
);

/** Makes room by ending sessions that have lapsed and, at the limit, the longest unused. */
export async function openSession(
  trx: Trx,
  userId: string,
  device: SessionDevice,
  now: Date,
  token = tokenFor(userId),
): Promise<string> {
  const kept = trx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where(isAlive(now))
    .orderBy('lastUsedAt', 'desc')
    .limit(SIGN_IN.sessions - 1);
  await closeSessions(
    trx,
    (eb) => eb('userId', '=', userId).and('id', 'not in', kept),
    'displaced',
    now,
  );
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, ...device, createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

const sessionOf = (db: Db, token: string) =>
  db
    .selectFrom('sessions')
    .select('borrowed')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();

export const isOpen = async (db: Db, token: string): Promise<boolean> =>
  (await sessionOf(db, token)) !== undefined;

export const isBorrowed = async (db: Db, token: string): Promise<boolean> =>
  (await sessionOf(db, token))?.borrowed === true;

/** Asks the database every time, so that a sign-out or a removal from a shop holds at once. */
export async function identify({ urgentDb: db, clock }: Services, token: string): Promise<Caller> {
  const now = clock();
  const tokenHash = hashToken(token);
  const [session] = await findSession(db, { tokenHash });
  if (!session) throw new Refusal('signed_out', { problem: await findWhyEnded(db, tokenHash) });
  const { borrowed, lastUsedAt, createdAt, ...caller } = session;
  if (hasLapsed({ borrowed, lastUsedAt, createdAt }, now))
    throw new Refusal('signed_out', { problem: WHY_ENDED[borrowed ? 'borrowed' : 'lapsed'] });

  if (now.getTime() - lastUsedAt.getTime() >= NOTE_USE_EVERY_MS) {
    await noteUse(db, { tokenHash, now });
  }
  return caller;
}
