import { idField, type Feed, type FeedQuery } from '@mendlane/domain';
import * as z from 'zod';
import type { Db } from '../../../db/database';
import { objectJson, type JsonText } from '../../../db/json';
import { encodeCursor, readCursor, toPage } from '../../../http/cursor';
import { found, Refusal } from '../../../http/refusal';
import { partyOf, type Caller } from '../../../http/session';
import { findChanges, findHead } from './queries';

const START = '0';
const sequenceField = z.string().regex(/^\d{1,18}$/);

/**
 * The reader still needs the active repairs after one sequence, and all repairs after another.
 * The two differ only during a shop's first sync, which leaves out what had closed before it began
 * and has no unread addendum.
 */
const startSchema = z.tuple([idField, sequenceField, sequenceField]);
type Start = z.infer<typeof startSchema>;

const later = (a: string, b: string) => (BigInt(a) > BigInt(b) ? a : b);

async function findStart(db: Db, caller: Caller, cursor: string | undefined) {
  const partyId = partyOf(caller);
  const given = cursor ? readCursor(startSchema, cursor) : undefined;
  const betweenShops = caller.role === 'staff' && !caller.shopId;
  if (betweenShops && given && given[0] !== partyId) throw new Refusal('left_shop');

  const { head, known } = found(await findHead(db, { partyId, sequence: given?.[2] ?? START }));
  if (known && given?.[0] === partyId) return { head, start: given, reset: false };

  const start: Start = [partyId, START, caller.shopId ? head : START];
  return { head, start, reset: true };
}

export async function readPage(db: Db, caller: Caller, query: FeedQuery) {
  const { limit, threads = false } = query;
  const { head, start, reset } = await findStart(db, caller, query.cursor ?? query.since);
  const [partyId, activeAfter, allAfter] = start;

  // A repair that changes from here on moves past `head`, so the next call has it.
  const range = { partyId, activeAfter, allAfter, head, limit: limit + 1, threads };
  const rows = activeAfter === head ? [] : await findChanges(db, range);
  const startAt = (sequence: string): Start => [partyId, sequence, later(sequence, allAfter)];
  const { items, next } = toPage(rows, limit, ({ sequence }) => startAt(sequence));

  const fields = { next, since: next ?? encodeCursor(startAt(head)), reset };
  const repairs = { items: items.map(({ json }) => json) };
  const json: JsonText<Feed> = threads
    ? objectJson(fields, { ...repairs, messages: items.flatMap(({ thread }) => thread ?? []) })
    : objectJson(fields, repairs);
  return { hasNews: reset || items.length > 0, json };
}
