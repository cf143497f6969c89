import {
  nameKeyOf,
  opensAtWeekends,
  typicalTurnaroundDays,
  type Schedule,
  type Shop,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { prepareAhead, type Placeholders } from '../../../db/prepare';
import { foldWords } from '../../discovery/places/fold';
import { postcodeOf } from '../../discovery/places/shop-postcode';
import { timetableOf } from './timetable';

type Searched = Schedule &
  Pick<Shop, 'name' | 'addressText' | 'country' | 'turnaroundDays' | 'measuredTurnaroundHours'>;

/** "Fix-It" is also found by "fixit", and "QuickFix" by "fix". */
const wordsOf = (name: string): string[] =>
  name
    .split(/\s+/)
    .flatMap((word) => [
      ...foldWords(word),
      foldWords(word).join(''),
      ...word.split(/(?<=\p{Ll})(?=\p{Lu})/u).flatMap(foldWords),
    ]);

/** The domain's answers about a shop, as the columns in which searches look them up. */
export function searchColumns(shop: Searched, now: Date) {
  return {
    nameKey: nameKeyOf(shop.name),
    nameWords: wordsOf(shop.name).join(' '),
    postcode: postcodeOf(shop),
    typicalDays: typicalTurnaroundDays(shop),
    openWeekends: opensAtWeekends(shop.hours),
    ...timetableOf(shop, now),
    derivedAt: now,
  };
}

const saveRows = prepareAhead(
  (_, { rows }: Placeholders<{ rows: string }>) => sql`
    update shops
    set postcode = derived.postcode,
      (name_key, name_words, typical_days, open_weekends) =
        ("nameKey", "nameWords", "typicalDays", "openWeekends"),
      (open_minutes, slot_minutes, day_minutes, derived_at) =
        ("openMinutes", "slotMinutes", "dayMinutes", "derivedAt")
    from json_to_recordset(${rows}) as derived (
      id uuid, postcode text,
      "nameKey" text, "nameWords" tsvector, "typicalDays" integer, "openWeekends" boolean,
      "openMinutes" integer[], "slotMinutes" integer[], "dayMinutes" integer[], "derivedAt" timestamptz
    )
    where shops.id = derived.id`,
);

/** Call in the transaction that changed the shops, with their rows locked. */
export async function saveSearchColumns(trx: Trx, shops: Shop[], now: Date): Promise<void> {
  const rows = shops.map((shop) => ({ id: shop.id, ...searchColumns(shop, now) }));
  await saveRows(trx, { rows: JSON.stringify(rows) });
}
