import { readdirSync } from 'node:fs';
import { LANGUAGES } from '@mendlane/domain';
import { describe, expect, test } from 'vitest';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const DAY_FORM = /_(relative|weekday)$/;

const flatten = (words: object, path = ''): [string, string | string[]][] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

async function wordsOf(language: string) {
  const { server } = await import(`../../../domain/locales/${language}/server.ts`);
  const app = await import(`../../../mobile/src/locales/${language}/app.ts`);
  const { ios } = await import(`../../../mobile/src/locales/${language}/permissions.json`);
  return new Map(flatten({ server, app: { ...app }, permissions: ios }));
}

/** Placeholders, nested keys and tags. How a value is formatted is each language's own affair. */
const slotsOf = (text: unknown) =>
  [...new Set(String(text).match(/\{\{\w+|\$t\([^),]+|<\/?\w+>/g))].sort();

const english = await wordsOf('en');

test('every locale folder belongs to a listed language', () => {
  for (const path of ['domain/locales', 'mobile/src/locales']) {
    const folders = readdirSync(new URL(`../../../${path}`, import.meta.url));
    expect(folders.filter((name) => !name.includes('.')).sort()).toEqual(LANGUAGES.toSorted());
  }
});

describe.each(LANGUAGES)('language %s:', (language) => {
  // Forms that only millions take, such as Spanish `many`, are not asked for.
  const rules = new Intl.PluralRules(language);
  const forms = new Set(['other', ...Array.from({ length: 200 }, (_, n) => rules.select(n))]);

  test('has every key, in its own plural forms, and no other', async () => {
    const words = await wordsOf(language);
    const wanted = new Set(
      [...english.keys()].flatMap((key) =>
        PLURAL.test(key) && !key.endsWith('_zero') && english.has(key.replace(PLURAL, '_one'))
          ? [...forms].map((form) => key.replace(PLURAL, `_${form}`))
          : key,
      ),
    );
    // A language may add a form where English needs none: "0 reparos", "a la 1:00", "Vence mañana".
    const isOwnForm = (key: string) =>
      (DAY_FORM.test(key) &&
        /\{\{(day|age)\}\}/.test(String(english.get(key.replace(DAY_FORM, ''))))) ||
      (key.endsWith('_zero') && english.has(key.replace(PLURAL, '_other'))) ||
      (forms.has(PLURAL.exec(key)?.[1]) &&
        english.get(key.replace(PLURAL, ''))?.includes('{{time'));
    expect({
      missing: [...wanted].filter((key) => !words.has(key)),
      extra: [...words.keys()].filter((key) => !wanted.has(key) && !isOwnForm(key)),
    }).toEqual({ missing: [], extra: [] });
    expect(words.get('server.language')).toBe(language);
  });

  test('has the placeholders of the English', async () => {
    const differing = [...(await wordsOf(language))].filter(([key, text]) => {
      const original =
        english.get(key.replace(DAY_FORM, '')) ??
        english.get(key.replace(PLURAL, '_other')) ??
        english.get(key.replace(PLURAL, ''));
      if (original === undefined || key === 'server.day') return false;
      if (Array.isArray(original) || Array.isArray(text)) return typeof original !== typeof text;
      // "A day" may stand for "1 day".
      const needed = (slot: string) => slot !== '{{count' || !/_(zero|one)$/.test(key);
      const [ours, theirs] = [text, original].map((each) => slotsOf(each).filter(needed).join());
      return ours !== theirs || (text === '' && original.trim() !== '');
    });
    expect(differing).toEqual([]);
  });
});
