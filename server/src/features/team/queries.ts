import type { Member, ShopRole, Team } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db, Trx } from '../../db/database';
import { readNews, readTeamVersion } from './news';

export const INVITE_COLUMNS = [
  'invites.id',
  'invites.shopId',
  'invites.email',
  'invites.sentAt',
  'invites.expiresAt',
] as const;

export const toInvite = <Row extends { sentAt: Date; expiresAt: Date }>({
  sentAt,
  expiresAt,
  ...invite
}: Row) => ({ ...invite, sentAt: sentAt.toISOString(), expiresAt: expiresAt.toISOString() });

export const membersOf = (db: Db, shopId: string) =>
  db
    .selectFrom('shopStaff')
    .innerJoin('users', 'users.id', 'shopStaff.userId')
    .select(['users.id', 'name', 'email', 'shopStaff.role', 'joinedAt'])
    .where('shopId', '=', shopId);

export const setShopRole = (trx: Trx, userId: string, role: ShopRole) =>
  trx.updateTable('shopStaff').set({ role }).where('userId', '=', userId).execute();

export const invitesOf = (db: Db, shopId: string) =>
  db.selectFrom('invites').select(INVITE_COLUMNS).where('shopId', '=', shopId);

/** Of a row of `invites`: it was sent to this person's address, or to theirs at the time. */
export const isInviteFor = ({ id, email }: { id: string; email: string | null }) =>
  sql<boolean>`(invites.email = ${email} or invites.kept_by = ${id})`;

/** Invites with what the invited person is told of them. */
export const describedInvites = (db: Db) =>
  db
    .selectFrom('invites')
    .innerJoin('shops', 'shops.id', 'invites.shopId')
    .innerJoin('users', 'users.id', 'invites.sentBy')
    .select(INVITE_COLUMNS)
    .select(['shops.name as shopName', 'shops.addressText', 'users.name as byName']);

async function readMembers(db: Db, shopId: string): Promise<Member[]> {
  const rows = await membersOf(db, shopId)
    .orderBy((eb) => eb('shopStaff.role', '<>', 'owner'))
    .orderBy('joinedAt')
    .orderBy('users.id')
    .execute();
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export async function readTeam(db: Db, shopId: string, readerId: string, now: Date): Promise<Team> {
  // First, so that an answer is never older than its version says.
  const version = await readTeamVersion(db, shopId);
  const members = await readMembers(db, shopId);
  const isOwner = members.some(({ id, role }) => id === readerId && role === 'owner');
  const invites = isOwner ? await invitesOf(db, shopId).orderBy('email').execute() : [];
  const news = isOwner ? await readNews(db, shopId, now) : [];
  return { members, invites: invites.map(toInvite), news, version };
}
