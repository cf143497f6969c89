import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { isBlank, LIMITS, problem, type Problem } from '@mendlane/domain';
import { CsvError, parse } from 'csv-parse';
import { Refusal } from '../../../../http/refusal';
import { isCurrency } from '../../../discovery/places/countries';
import { columnNamed, type Column } from './names';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far into a file its headings are looked for. */
const OPENING_CHARS = 4000;
const LINES_AT_ONCE = 100;
// As in "Price (USD)", "Price €" or "Time [h]".
const UNIT = /[([（](.{1,30})[)\]）]$|(\b[A-Z]{3}|\p{Sc})$/u;

export interface Row {
  line: number;
  cells: string[];
}

interface Heading {
  text: string;
  index: number;
  column: Column | undefined;
  unit: string;
}

export const refuseFile = (cause: Problem) => new Refusal('invalid', { problem: cause });

export const refuseLines = (faults: [line: number, cause: Problem][]) =>
  new Refusal('invalid', {
    problem: problem('price_file_line', { line: faults[0]?.[0] ?? 1 }),
    fields: Object.fromEntries(
      faults.slice(0, LIMITS.priceFaultsNamed).map(([line, cause]) => [`line.${line}`, cause]),
    ),
  });

/** csv-parse is slow on a line that is not as wide as the first, so other requests get turns. */
async function* inTurns(text: string) {
  const lines = text.split(/(?<=\n)/);
  for (let from = 0; from < lines.length; from += LINES_AT_ONCE) {
    yield lines.slice(from, from + LINES_AT_ONCE).join('');
    await setImmediate();
  }
}

/** The rows that hold anything, and the line of a quotation mark that was left open. */
async function splitRows(
  text: string,
  delimiter: string,
): Promise<{ rows: Row[]; unclosedAt?: number }> {
  const rows: Row[] = [];
  let line = 1;
  const parser = parse({
    delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    // For inches, as in: iPad Pro 11"
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    on_record(cells, { lines }) {
      if (!cells.every(isBlank)) rows.push({ line, cells: cells.map((cell) => cell.trim()) });
      line = lines + 1;
      return null;
    },
  });
  try {
    await pipeline(inTurns(text), parser);
  } catch (error) {
    if (error instanceof CsvError) return { rows, unclosedAt: line };
    throw error;
  }
  return { rows };
}

function readHeading(text: string, index: number): Heading {
  const match = UNIT.exec(text);
  const [, bracketed, bare = ''] = match ?? [];
  const unit = bracketed ?? (bare.length < 3 || isCurrency(bare) ? bare : '');
  const column = columnNamed(unit ? text.slice(0, match?.index) : text);
  return { text, index, column, unit };
}

/** The row that names the most columns, under whichever delimiter shows them. */
async function findHeadings(text: string) {
  const readings = DELIMITERS.map(async (delimiter) => {
    const { rows } = await splitRows(text.slice(0, OPENING_CHARS), delimiter);
    return rows.map(({ line, cells }) => {
      const headings = cells.map(readHeading);
      const named = new Set(headings.flatMap(({ column }) => column ?? []));
      return { delimiter, line, headings, named };
    });
  });
  const [best] = (await Promise.all(readings)).flat().sort((a, b) => b.named.size - a.named.size);
  if (!best) throw refuseFile('price_file_empty');

  const { line, named } = best;
  const hasAmount = named.has('price') !== named.has('fromMinor');
  if (!named.has('kind') || !named.has('service') || !hasAmount) {
    throw refuseLines([[line, 'price_file_headings']]);
  }
  return best;
}

export interface Table {
  delimiter: string;
  columns: Partial<Record<Column, Heading>>;
  headings: Heading[];
  rows: Row[];
}

/** Without the empty rows at its end, of which a spreadsheet can write thousands. */
function readText(file: Buffer, codePage: string): string {
  const text = legacyHookDecode(file, isUtf8(file) ? 'utf-8' : codePage);
  if (text.includes('\0')) throw refuseFile('price_file_binary');
  const lines = text.split(/\r\n|\r|\n/);
  const count = lines.findLastIndex((line) => /[^\s,;|]/.test(line)) + 1;
  if (count > LIMITS.priceFileLines) {
    throw refuseFile(problem('price_file_long', { count: LIMITS.priceFileLines }));
  }
  return lines.slice(0, count).join('\n');
}

export async function readTable(file: Buffer, codePage: string): Promise<Table> {
  const text = readText(file, codePage);
  const { delimiter, line, headings } = await findHeadings(text);
  const columns: Table['columns'] = {};
  for (const heading of headings) {
    if (!heading.column) continue;
    const first = columns[heading.column]?.text;
    if (first !== undefined) {
      const twice = problem('price_file_heading_twice', { first, second: heading.text });
      throw refuseLines([[line, twice]]);
    }
    columns[heading.column] = heading;
  }

  const { rows, unclosedAt } = await splitRows(text, delimiter);
  if (unclosedAt) throw refuseLines([[unclosedAt, 'price_file_quote']]);
  const repeatsHeadings = ({ cells }: Row) =>
    headings.every((heading) => cells[heading.index] === heading.text);
  return {
    delimiter,
    columns,
    headings,
    rows: rows.filter((row) => row.line > line && !repeatsHeadings(row)),
  };
}
