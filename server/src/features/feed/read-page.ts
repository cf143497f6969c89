import { idField, type FeedQuery } from '@mendlane/domain';
import * as z from 'zod';
import type { Db } from '../../db/database';
import { encodeCursor, readCursor, toPage } from '../../http/cursor';
import { found, Refusal } from '../../http/refusal';
import type { Caller } from '../../http/session';
import { ownerOf } from '../repairs/access';
import { findChanges, findHead } from './queries';

const START = '0';
const positionField = z.string().regex(/^\d{1,18}$/);

/**
 * The reader still needs the active repairs after one position, and all repairs after another.
 * The two differ only during a shop's first sync, which leaves out what had closed before it began
 * and has no unread addendum.
 */
const placeSchema = z.tuple([idField, positionField, positionField]);
type Place = z.infer<typeof placeSchema>;

const later = (a: string, b: string) => (BigInt(a) > BigInt(b) ? a : b);

async function findStart(db: Db, caller: Caller, cursor: string | undefined) {
  const ownerId = ownerOf(caller);
  const given = cursor ? readCursor(placeSchema, cursor) : undefined;
  const betweenShops = caller.role === 'staff' && !caller.shopId;
  if (betweenShops && given && given[0] !== ownerId) throw new Refusal('left_shop');

  const { head, known } = found(await findHead(db, { ownerId, position: given?.[2] ?? START }));
  if (known && given?.[0] === ownerId) return { head, place: given, reset: false };

  const place: Place = [ownerId, START, caller.shopId ? head : START];
  return { head, place, reset: true };
}

interface FeedPage {
  hasNews: boolean;
  json: string;
}

export async function readPage(db: Db, caller: Caller, query: FeedQuery): Promise<FeedPage> {
  const { limit, threads = false } = query;
  const { head, place, reset } = await findStart(db, caller, query.cursor ?? query.since);
  const [ownerId, activeAfter, allAfter] = place;

  // A repair that changes from here on moves past `head`, so the next call has it.
  const range = { ownerId, activeAfter, allAfter, head, limit: limit + 1, threads };
  const rows = activeAfter === head ? [] : await findChanges(db, range);
  const placeAt = (position: string): Place => [ownerId, position, later(position, allAfter)];
  const { items, next } = toPage(rows, limit, ({ position }) => placeAt(position));

  const fields = [
    `"items":[${items.map(({ json }) => json).join(',')}]`,
    `"next":${JSON.stringify(next)}`,
    `"since":"${next ?? encodeCursor(placeAt(head))}"`,
    `"reset":${String(reset)}`,
  ];
  if (threads) fields.push(`"messages":[${items.flatMap(({ thread }) => thread ?? []).join(',')}]`);
  return { hasNews: reset || items.length > 0, json: `{${fields.join(',')}}` };
}
