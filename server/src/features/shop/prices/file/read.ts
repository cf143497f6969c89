import {
  deviceName,
  isBlank,
  LIMITS,
  problem,
  repeatedPrices,
  typedPriceSchema,
  unparsed,
  type Parsed,
  type Price,
  type PricePreview,
  type Problem,
  type Shop,
} from '@mendlane/domain';
import { unguardFormula } from '../../../../csv-formulas';
import { decimalMarkOf, moneyReader, readMinutes } from './cells';
import { kindNamed, serviceNamed, type Column } from './names';
import { regionOf } from './region';
import { readTable, refuseFile, refuseLines, type Row, type Table } from './table';

/** Longer than any value, even one of emoji. It bounds the work on a cell, and what is quoted back. */
const CELL_UNITS = 3 * LIMITS.deviceFieldChars;
const DASH = /^[-–—]$/;

function cellOf({ columns }: Table, { cells }: Row, column: Column): string {
  const cell = cells[columns[column]?.index ?? -1] ?? '';
  return isBlank(cell) || DASH.test(cell) ? '' : cell;
}

/** An unquoted "89,50" adds a cell, and would read as 89 that takes 50 minutes. */
function overflows({ delimiter, headings, columns }: Table, { cells }: Row): boolean {
  const spare = cells.slice(headings.length);
  const afterPrice = columns.price && cells[columns.price.index + 1];
  const maybeSplit = delimiter === ',' && /^\d/.test(afterPrice ?? '');
  return spare.length > 0 && (maybeSplit || !spare.every(isBlank));
}

function readRow(table: Table, row: Row, readMoney: ReturnType<typeof moneyReader>): Parsed<Price> {
  const { columns } = table;
  const cell = (column: Column) => cellOf(table, row, column);
  if (overflows(table, row)) return unparsed('price_file_cells');
  if (table.headings.some(({ column }) => column && cell(column).length > CELL_UNITS)) {
    return unparsed(problem('too_long', { count: LIMITS.deviceFieldChars }));
  }
  for (const column of ['kind', 'service', 'price', 'fromMinor'] as const) {
    const heading = columns[column]?.text;
    if (heading && !cell(column)) return unparsed(problem('price_file_blank', { heading }));
  }

  const kind = kindNamed(cell('kind'));
  if (!kind) return unparsed(problem('price_file_kind', { value: cell('kind') }));
  const service = serviceNamed(cell('service'));
  if (!service) return unparsed(problem('price_file_service', { value: cell('service') }));
  const amount: Parsed<number> = columns.price
    ? readMoney(cell('price'), [columns.price.unit, cell('currency')])
    : { ok: true, value: /^\d+$/.test(cell('fromMinor')) ? Number(cell('fromMinor')) : NaN };
  if (!amount.ok) return amount;
  const minutes = readMinutes(cell('minutes'), columns.minutes?.unit ?? '');
  if (!minutes.ok) return minutes;

  const [brand, model] = [cell('brand'), unguardFormula(cell('model'))];
  // A price for a whole brand would be shown for every other brand too.
  if (brand && !model) {
    return unparsed(
      columns.model
        ? problem('price_file_blank', { heading: columns.model.text })
        : 'price_file_headings',
    );
  }
  const checked = typedPriceSchema.safeParse({
    kind,
    service,
    model: brand ? deviceName({ brand, model }) : model,
    fromMinor: amount.value,
    minutes: minutes.value,
  });
  return checked.success
    ? { ok: true, value: checked.data }
    : unparsed(checked.error.issues[0]?.message as Problem);
}

/** Reads a spreadsheet's CSV whole, or refuses it and names each line that is bad or ambiguous. */
export async function readPriceFile(
  file: Buffer,
  { country, currency }: Pick<Shop, 'country' | 'currency'>,
): Promise<PricePreview> {
  const region = regionOf(country);
  const table = await readTable(file, region.codePage);
  const { rows, headings } = table;
  if (rows.length === 0) throw refuseFile('price_file_empty');
  const surplus = rows[LIMITS.prices];
  if (surplus) {
    throw refuseLines([[surplus.line, problem('price_limit', { count: LIMITS.prices })]]);
  }

  const mark = decimalMarkOf(rows.map((row) => cellOf(table, row, 'price'))) ?? region.mark;
  const readMoney = moneyReader(currency, region.locale, mark);

  const lines = new Map<Price, number>();
  const faults: [number, Problem][] = [];
  for (const row of rows) {
    const read = readRow(table, row, readMoney);
    if (read.ok) lines.set(read.value, row.line);
    else faults.push([row.line, read.problem]);
  }
  const items = [...lines.keys()];
  const lineOf = (price: Price) => lines.get(price) ?? 0;
  for (const { row, earlier } of repeatedPrices(items)) {
    faults.push([lineOf(row), problem('price_file_repeat', { line: lineOf(earlier) })]);
  }
  if (faults.length > 0) throw refuseLines(faults.sort(([a], [b]) => a - b));

  const ignored = headings.flatMap(({ column, text }) => (column || isBlank(text) ? [] : text));
  return { items, ...(ignored.length > 0 && { ignoredColumns: ignored }) };
}
