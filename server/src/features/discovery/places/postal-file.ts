import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream';
import { latField, lngField } from '@mendlane/domain';
import { parse, type Info } from 'csv-parse';
import * as z from 'zod';
import { inEnglish } from '../../../i18n';
import { currencyOf } from './countries';

const COLUMNS = 12;
const LONGEST_ROW = 4096;
// GeoNames has a few names that were garbled before they reached it.
const GARBLED = /[\u0080-\u009F\uFFFD]/g;

const degrees = (name: string, field: z.ZodType<number, number>) =>
  z
    .string()
    .regex(/^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i, `${name} is a number, like 51.523.`)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(field);

const localitySchema = z.object({
  country: z
    .string()
    .toUpperCase()
    .refine(currencyOf, 'A row starts with a country’s code, like GB. The file has no header.'),
  // French files name a sorting office after some codes.
  code: z
    .string()
    .toUpperCase()
    .overwrite((code) => code.replace(/\s+/g, ' ').replace(/ CEDEX.*/, ''))
    .regex(
      /^[A-Z\d].{0,19}$/,
      'A postcode starts with a letter or digit and has 1 to 20 characters.',
    ),
  name: z.string(),
  region: z.string(),
  position: z
    .object({ lat: degrees('Latitude', latField), lng: degrees('Longitude', lngField) })
    .optional(),
});

/** One of the places that a postcode serves. GeoNames has no position for a few. */
export type Locality = z.infer<typeof localitySchema> & { line: number; bytesRead: number };

export const badLine = (line: number, problem: string): Error =>
  new Error(`line ${line}: ${problem}`);

/** The parser decodes cells itself only after a byte order mark. */
type Cell = Buffer | string;

function readLocality(record: Cell[], { lines: line, bytes }: Info): Locality {
  if (!record.every((cell) => typeof cell === 'string' || isUtf8(cell))) {
    throw badLine(
      line,
      'This is not UTF-8 text. Give GeoNames’ .zip, or an unpacked file saved as UTF-8.',
    );
  }
  const cells = record.map((cell) => cell.toString().normalize('NFKC').replace(GARBLED, '').trim());
  const broken = cells.findIndex((cell) => /\p{Cc}/u.test(cell));
  if (broken >= 0) {
    throw badLine(line, `Column ${broken + 1} holds a tab, line break or control character.`);
  }
  // The last column is often empty, and editors trim the tab before it.
  if (cells.length < COLUMNS - 1 || cells.slice(COLUMNS).some(Boolean)) {
    throw badLine(line, `A row has ${COLUMNS} columns with tabs between. Found ${cells.length}.`);
  }
  const [country, code, name, region, , , , , , lat, lng] = cells;
  const position = lat || lng ? { lat, lng } : undefined;
  const { data, error } = localitySchema.safeParse({ country, code, name, region, position });
  if (data) return { ...data, line, bytesRead: bytes };

  const given: Record<PropertyKey, string | undefined> = { country, code, lat, lng };
  const problems = error.issues.map(
    ({ message, path }) => `${inEnglish(message)} Found “${given[path.at(-1) ?? ''] ?? ''}”.`,
  );
  throw badLine(line, problems.join(' '));
}

/** Streams a GeoNames postal file: UTF-8, tab-separated, with no header. */
export async function* readPostalFile(file: NodeJS.ReadableStream): AsyncGenerator<Locality> {
  const parser = parse({
    bom: true,
    encoding: null,
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    max_record_size: LONGEST_ROW,
    relax_column_count: true,
    // GeoNames quotes no cell, and has quotation marks inside some names.
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
  // A failure of either stream comes out of the loop below.
  const rows: AsyncIterable<{ record: Cell[]; info: Info }> = pipeline(
    file,
    parser,
    () => undefined,
  );
  for await (const { record, info } of rows) yield readLocality(record, info);
}
