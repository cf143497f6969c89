import fc from 'fast-check';

const SEED = 8;

/** JSON text, since some of these cannot be held in a JavaScript value. */
export interface BadValue {
  json: string;
  /** False for a value that is wild but may be allowed. */
  mustRefuse: boolean;
}

export interface Schema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  prefixItems?: Schema[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

export const nested = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

const OF_EACH_TYPE = {
  null: ['null'],
  boolean: ['true'],
  number: ['7'],
  string: ['"seven"'],
  array: ['[]', nested(5000)],
  object: ['{"toString":1,"length":1e9}', `${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}`],
};
const NUMBERS = [0, -1, 0.5, 5e-324, 1e-200, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308];
const FAR_DAYS = ['0000-01-01', '0001-01-01', '1969-12-31', '9999-12-31'];
const FAR_TIMES = ['T00:00:00+23:59', 'T23:59:59.999999999-23:59'];
const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '%_\\',
    `'";--`,
    '&|!:*()<->',
    '__proto__',
    'constructor',
    'ZZ',
    'ZZZ',
    '\u202e\u0301',
  ],
  ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), { seed: SEED, numRuns: 3 }),
];

export const choicesOf = (schema: Schema): Schema[] => schema.anyOf?.flatMap(choicesOf) ?? [schema];

const refused = (value: unknown) => ({ json: JSON.stringify(value), mustRefuse: true });
const wild = (value: unknown) => ({ json: JSON.stringify(value), mustRefuse: false });

function badTexts({ format, maxLength, enum: allowed }: Schema): BadValue[] {
  const broken = ['A NUL \0 in the text', 'Half a \ud83d pair'].map(refused);
  if (format === 'date') return [...broken, refused('2027-02-30'), ...FAR_DAYS.map(wild)];
  if (format === 'date-time') {
    const far = FAR_DAYS.flatMap((day) => FAR_TIMES.map((time) => wild(day + time)));
    return [...broken, refused('+275760-09-13T00:00:00Z'), ...far];
  }
  if (format || allowed) return [...broken, refused('constructor'), refused('a'.repeat(9000))];
  // U+FDFA is eighteen characters once it is normalised.
  const longest = ['\ufdfa', '🔧', 'a '].map((unit) => wild(unit.repeat(maxLength ?? 80)));
  return [...broken, refused('a'.repeat(9000)), ...longest, ...ODD_TEXTS.map(wild)];
}

function badNumbers({ minimum = -Infinity, maximum = Infinity }: Schema): BadValue[] {
  const finite = [...NUMBERS, minimum, maximum].filter(Number.isFinite);
  return [
    { json: '1e999', mustRefuse: true },
    ...finite.map((number) => (number < minimum || number > maximum ? refused : wild)(number)),
  ];
}

export function badValuesFor(schema: Schema): BadValue[] {
  const choices = choicesOf(schema);
  const types = choices
    .flatMap(({ type }) => type)
    .map((type) => type?.replace('integer', 'number'));
  const wrongTypes = Object.entries(OF_EACH_TYPE)
    .filter(([type]) => !types.includes(type))
    .flatMap(([, values]) => values.map((json) => ({ json, mustRefuse: true })));
  return [
    ...wrongTypes,
    ...(types.includes('string') ? badTexts(choices[0]) : []),
    ...(types.includes('number') ? badNumbers(choices[0]) : []),
    ...(types.includes('array') ? [refused(Array(20_000).fill({}))] : []),
  ];
}

const ID = '7f1d3c52-9a4e-4b6f-8c21-5d0e9b7a3f14';
const CURSOR_PARTS = [
  ...NUMBERS,
  ...[-(2 ** 31), -(2 ** 53 - 1), 8.64e15, -8.64e15, 3e14, null, [], ID],
  ...['', '\0', '\ud83d', '9'.repeat(18), '9'.repeat(30), 'infinity'],
  ...FAR_DAYS.flatMap((day) => [...FAR_TIMES, 'T00:00:00Z'].map((time) => day + time)),
];

function withOneWildPart(place: unknown): unknown[] {
  if (typeof place !== 'object' || place === null) return CURSOR_PARTS;
  return Object.entries(place).flatMap(([key, part]) =>
    withOneWildPart(part).map((other) => Object.assign(structuredClone(place), { [key]: other })),
  );
}

/** Cursors of the same form as a real one. */
export const wildCursorsLike = (cursor: string): string[] =>
  withOneWildPart(JSON.parse(Buffer.from(cursor, 'base64url').toString())).map((place) =>
    Buffer.from(JSON.stringify(place)).toString('base64url'),
  );
