import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bookingSchema,
  codeCheckSchema,
  optionalText,
  requiredLine,
  shopQuerySchema,
  typedText,
} from '../src';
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

test.each([' 012345 ', '012 345', '012-345', '０１２３４５'])(
  'the code "%s" keeps its zero',
  (code) => {
    expect(codeCheckSchema.parse({ email: 'User@Example.com ', code })).toEqual({
      email: 'user@example.com',
      code: '012345',
    });
  },
);

test.each([{ lat: '', lng: '' }, { lat: '1' }, { lat: '91', lng: '0' }, { limit: '101' }])(
  'the query %j is refused',
  (query) => {
    expect(shopQuerySchema.safeParse(query).success).toBe(false);
  },
);
