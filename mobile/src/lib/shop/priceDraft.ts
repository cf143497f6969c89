import {
  currencyDecimals,
  isSamePrice,
  LIMITS,
  priceKey,
  pricesByKey,
  priceSchema,
  sameFigureIn,
  tidyNumber,
  typedPriceSchema,
  unparsed,
  type Parsed,
  type Price,
  type PriceChange,
  type PriceList,
  type Problem,
} from '@mendlane/domain';
import * as z from 'zod';
import { readMoney } from '@/lib/money';
import { tolerant } from '@/lib/tolerant';
import { inListOrder, toPriceRow, type PriceRow } from './priceRows';

const entrySchema = z.object({
  from: priceSchema.nullable(),
  to: priceSchema.nullable(),
  /** What stands in the row's cells, which may not be a number yet. */
  typed: z.object({ fromMinor: z.string(), minutes: z.string() }).partial().optional(),
});
type Entry = z.infer<typeof entrySchema>;
export type Cell = keyof NonNullable<Entry['typed']>;

/** The unsaved changes to a list, by `priceKey`. */
export type PriceDraft = Record<string, Entry>;

export const storedPriceDraftSchema = tolerant(
  z.object({ currency: z.string(), entries: z.record(z.string(), entrySchema) }).optional(),
);

/** The list that its owner works on, which customers may not be shown yet. */
export const ownPrices = ({ items, toReview }: PriceList): Price[] => toReview?.items ?? items;

/** If the currency was changed meanwhile, a draft keeps its figures, as the saved list does. */
export function draftIn(currency: string, stored: z.infer<typeof storedPriceDraftSchema>) {
  if (!stored || stored.currency === currency) return stored?.entries ?? {};
  const carry = (price: Price | null) =>
    price && { ...price, fromMinor: sameFigureIn(price.fromMinor, stored.currency, currency) };
  const carried: PriceDraft = {};
  for (const [key, { from, to }] of Object.entries(stored.entries)) {
    carried[key] = { from: carry(from), to: carry(to) };
  }
  return carried;
}

export function parseMinutes(text: string): Parsed<number | null> {
  const digits = tidyNumber(text);
  if (digits === '') return { ok: true, value: null };
  const read = typedPriceSchema.shape.minutes.safeParse(/^\d+$/.test(digits) ? Number(digits) : 0);
  return read.success
    ? { ok: true, value: read.data }
    : unparsed(read.error.issues[0]?.message as Problem);
}

const parseCell = (cell: Cell, text: string, currency: string) =>
  cell === 'minutes' ? parseMinutes(text) : readMoney(text, currency);

function problemOf({ typed }: Entry, currency: string) {
  for (const cell of ['fromMinor', 'minutes'] as const) {
    const read = typed?.[cell] === undefined ? null : parseCell(cell, typed[cell], currency);
    if (read && !read.ok) return { cell, problem: read.problem };
  }
  return undefined;
}

export function stateOf({ from, to }: PriceChange): 'added' | 'changed' | 'removed' | undefined {
  if (isSamePrice(from, to)) return undefined;
  return from ? (to ? 'changed' : 'removed') : 'added';
}

export interface EditedRow extends PriceRow {
  entry?: Entry;
  state?: ReturnType<typeof stateOf>;
  fault?: ReturnType<typeof problemOf>;
}

/** The saved rows as the draft leaves them. A removed row stays, so that it can be brought back. */
export function editedRows(saved: PriceRow[], draft: PriceDraft, currency: string): EditedRow[] {
  const rows = new Map<string, EditedRow>(saved.map((row) => [row.id, row]));
  for (const [id, entry] of Object.entries(draft)) {
    const price = entry.to ?? entry.from;
    const [state, fault] = [stateOf(entry), problemOf(entry, currency)];
    // A change that was taken back must not hide what another device has saved since.
    const applies = state ?? fault ?? isSamePrice(price, rows.get(id)?.price);
    if (price && applies) rows.set(id, { ...toPriceRow(price), entry, state, fault });
  }
  return inListOrder([...rows.values()]);
}

const savedOf = ({ entry, price }: EditedRow) => (entry ? entry.from : price);

export function typedInto(row: EditedRow, cell: Cell, text: string, currency: string): PriceDraft {
  const read = parseCell(cell, text, currency);
  const to = { ...row.price, ...(read.ok && { [cell]: read.value }) };
  return { [row.id]: { from: savedOf(row), to, typed: { ...row.entry?.typed, [cell]: text } } };
}

export const removal = (row: EditedRow): PriceDraft => ({
  [row.id]: { from: savedOf(row), to: null },
});

/** Adds a price, or puts it in the place of the one with its key. */
export function addition(rows: EditedRow[], to: Price): PriceDraft {
  const key = priceKey(to);
  const former = rows.find(({ id }) => id === key);
  return { [key]: { from: former ? savedOf(former) : null, to } };
}

/** Multiplies the rows' prices, to the nearest whole amount. */
export function adjustment(rows: EditedRow[], factor: number, currency: string): PriceDraft {
  const unit = 10 ** currencyDecimals(currency);
  const adjusted: PriceDraft = {};
  for (const row of rows) {
    const minor = Math.round((row.price.fromMinor * factor) / unit) * unit;
    const to = { ...row.price, fromMinor: Math.min(minor, LIMITS.amountMinor) };
    adjusted[row.id] = { from: savedOf(row), to };
  }
  return adjusted;
}

export const changesOf = (draft: PriceDraft): PriceChange[] =>
  Object.values(draft)
    .filter(stateOf)
    .map(({ from, to }) => ({ from, to }));

/** What a file would add and change, and the removal of what it leaves out. */
export function changesFromFile(saved: Price[], file: Price[]) {
  const unlisted = pricesByKey(saved);
  const listed = file.map((to): PriceChange => {
    const key = priceKey(to);
    const from = unlisted.get(key) ?? null;
    unlisted.delete(key);
    return { from, to };
  });
  return {
    updates: listed.filter(stateOf),
    removals: [...unlisted.values()].map((from): PriceChange => ({ from, to: null })),
  };
}
