import { idField, type Feed, type FeedQuery } from '@mendlane/domain';
import * as z from 'zod';
import { objectJson, type JsonBytes } from '../../../db/json';
import { transact, type Transactor } from '../../../db/transact';
import { encodeCursor, readCursor, toPage } from '../../../http/cursor';
import { found, Refusal } from '../../../http/refusal';
import { partyOf, type Caller } from '../../../http/session';
import { publishListed } from '../../repairs/republish';
import { findChanges, findHead } from './queries';

const START = '0';
const sequenceField = z.string().regex(/^\d{1,18}$/);

/**
 * The reader still needs the active repairs after one sequence, and all repairs after another.
 * The two differ only during a shop's first sync, which leaves out what had closed before it began
 * and has no unread addendum. Last comes the version of the team that a shop's reader was told of.
 */
const startSchema = z.tuple([idField, sequenceField, sequenceField, z.int().optional()]);
type Start = z.infer<typeof startSchema>;

const later = (a: string, b: string) => (BigInt(a) > BigInt(b) ? a : b);

async function readHead(services: Transactor, place: { partyId: string; sequence: string }) {
  const latest = found(await findHead(services.db, place));
  if (!latest.isBehind) return latest;
  await transact(services, (trx) => publishListed(trx, place.partyId));
  return found(await findHead(services.db, place));
}

async function findStart(services: Transactor, caller: Caller, cursor: string | undefined) {
  const partyId = partyOf(caller);
  const given = cursor ? readCursor(startSchema, cursor) : undefined;
  const betweenShops = caller.role === 'staff' && !caller.shopId;
  if (betweenShops && given && given[0] !== partyId) throw new Refusal('left_shop');

  const latest = await readHead(services, { partyId, sequence: given?.[2] ?? START });
  const { head, known } = latest;
  const teamVersion = caller.shopId ? latest.teamVersion : undefined;
  if (known && given?.[0] === partyId) return { head, teamVersion, start: given, reset: false };

  const start: Start = [partyId, START, caller.shopId ? head : START];
  return { head, teamVersion, start, reset: true };
}

export async function readPage(services: Transactor, caller: Caller, query: FeedQuery) {
  const { limit, threads = false, cursor = query.since } = query;
  const { head, teamVersion, start, reset } = await findStart(services, caller, cursor);
  const [partyId, activeAfter, allAfter, toldVersion = 0] = start;

  // A repair that changes from here on moves past `head`, so the next call has it.
  const range = { partyId, activeAfter, allAfter, head, limit: limit + 1, threads };
  const rows = activeAfter === head ? [] : await findChanges(services.db, range);
  const startAt = (sequence: string): Start => {
    const place: [string, string, string] = [partyId, sequence, later(sequence, allAfter)];
    return teamVersion ? [...place, teamVersion] : place;
  };
  const { items, next } = toPage(rows, limit, ({ sequence }) => startAt(sequence));

  // Made only for the page that is sent. A held call would keep all of a buffer's slab in memory.
  function json(): JsonBytes<Feed> {
    const fields = { next, since: next ?? encodeCursor(startAt(head)), reset, teamVersion };
    const repairs = { items: items.map(({ json }) => json) };
    return threads
      ? objectJson(fields, { ...repairs, messages: items.flatMap(({ thread }) => thread ?? []) })
      : objectJson(fields, repairs);
  }
  const teamChanged = (teamVersion ?? 0) !== toldVersion;
  return { hasNews: reset || teamChanged || items.length > 0, json };
}
