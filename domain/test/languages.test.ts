import { expect, test } from 'vitest';
import { chooseLanguage, firstNameOf } from '../src';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['fr-FR', 'ES-419', 'en'], 'es'],
  [[null, 'constructor'], 'en'],
])('%j reads %s', (tags, language) => {
  expect(chooseLanguage(tags)).toBe(language);
});

test.each([
  ['María José García', 'María'],
  ['山田　太郎', '太郎'],
  ['山田太郎', ''],
  ['山田・太郎', '太郎'],
  ['山田太郎@example.jp', ''],
  ['ジョン スミス', ''],
  ['ﾔﾏﾀﾞﾀﾛｳ', ''],
  ['ジョン・スミス', 'ジョン'],
])('a review by %s is signed “%s”', (name, signed) => {
  expect(firstNameOf(name)).toBe(signed);
});
