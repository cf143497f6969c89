import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bookingSchema,
  codeCheckSchema,
  foldDigits,
  newMessageSchema,
  optionalText,
  parseCoordinates,
  problem,
  requiredLine,
  serialField,
  shopQuerySchema,
  typedText,
} from '../src';
import { searchTerms } from '../src/records/search';
import { inEnglish, SEEDED } from './support';

const line = requiredLine(10, 'name_needed');
const { issue } = bookingSchema.shape;

test('a line loses stray space and has its accents composed', () => {
  expect(line.parse('  Zoe\u0308\u00a0\n Li ')).toBe('Zoë Li');
});

test('longer text keeps its lines, with one kind of line end', () => {
  expect(issue.parse('No power.\r\nNo light.\rNo fan.\n')).toBe('No power.\nNo light.\nNo fan.');
});

test('limits count characters after trimming, not UTF-16 units', () => {
  const fits = (text: string) => issue.safeParse(text).success;
  expect([9, 10, 1000, 1001].map((count) => fits(` ${'🔧'.repeat(count)} `))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test.each([
  ['   ', 'Enter your name.'],
  ['\u200b \u200d\u2060', 'Enter your name.'],
  [undefined, 'Enter your name.'],
  ['Bartholomew', 'Use at most 10 characters.'],
  ['a\u0000b', 'Remove the hidden or broken characters.'],
  ['a\ud83d', 'Remove the hidden or broken characters.'],
])('the line %j is refused: %s', (text, message) => {
  const { issues } = line.safeParse(text).error;
  expect(issues.map((issue) => inEnglish(issue.message))).toEqual([message]);
});

test('optional text is none when blank, and unchanged when left out', () => {
  const note = optionalText({ max: 10 });
  expect([' ', null, undefined, ' a '].map((text) => note.parse(text))).toEqual([
    null,
    null,
    undefined,
    'a',
  ]);
});

test('saving accepted text again changes nothing', () => {
  const isStable = fc.property(fc.string({ unit: 'grapheme' }), fc.boolean(), (text, multiline) => {
    const field = typedText({ max: 1000, multiline });
    const saved = field.parse(text);
    expect(field.parse(saved)).toBe(saved);
  });
  fc.assert(isStable, SEEDED);
});

test.each([
  ' 012345 ',
  '012 345',
  '012-345',
  '０１２３４５',
  '٠١٢٣٤٥',
  '۰۱۲–۳۴۵',
  '०१२३४५',
  '\u200f012345\u200e',
])('the code "%s" keeps its zero', (code) => {
  expect(codeCheckSchema.parse({ email: 'User@Example.com ', code })).toEqual({
    email: 'user@example.com',
    code: '012345',
  });
});

test.each([{ lat: '', lng: '' }, { lat: '1' }, { lat: '91', lng: '0' }, { limit: '101' }])(
  'the query %j is refused',
  (query) => {
    expect(shopQuerySchema.safeParse(query).success).toBe(false);
  },
);

test('the digits of every script are read as the digits that they are', () => {
  const written = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }))
    .map((numbers) => numbers.format(1234567890))
    // Chinese numerals are words, with other meanings in a name.
    .filter((digits) => !digits.startsWith('一'));
  expect(written.length).toBeGreaterThan(60);
  expect(new Set(written.map(foldDigits))).toEqual(new Set(['1234567890']));
});

test('a serial, a search and a position take any digits and direction marks', () => {
  expect(serialField.parse('\u200f ٣٥٦٩-SN\u200e')).toBe('3569-SN');
  expect(searchTerms('\u200fiPhone ۱۳')).toEqual(searchTerms('iphone 13'));
  expect(parseCoordinates('\u202b٣٠٫٠٤، ٣١٫٢٣\u202c').value).toEqual({ lat: 30.04, lng: 31.23 });
});

test.each([
  '\u200b',
  '\u200c\u200d',
  '\u200e \u200f',
  '\u2060\n\ufeff',
  '\u3164',
  '\u2800',
  '\u00ad',
])('a message or note of only %j is empty', (body) => {
  const { error } = newMessageSchema.safeParse({ id: crypto.randomUUID(), body });
  expect(error.issues.map(({ message }) => message)).toEqual([problem('message_needed')]);
  expect(optionalText({ max: 10 }).parse(body)).toBeNull();
});

test('hidden characters do not make up the shortest description', () => {
  expect(issue.safeParse(`Dead${'\u200b'.repeat(10)}`).success).toBe(false);
});

test.each(['می\u200cخواهم', '👩\u200d🔧', '❤\ufe0f'])(
  '%s keeps the joiners that shape it',
  (text) => {
    expect(line.parse(text)).toBe(text);
  },
);
