import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { ROOT } from '../../../scripts/paths';
import { MIGRATIONS } from '../../src/db/migrations';
import { settingsSchema } from '../../src/settings';
import { BLOCKS, tableUnder } from '../support/manual';

const textOf = (pattern: string) =>
  globSync(pattern, { cwd: ROOT, absolute: true })
    .map((file) => readFileSync(file, 'utf8'))
    .join();

test('the page lists every setting with its default', () => {
  const defaults = Object.entries(settingsSchema.shape).map(([name, setting]) => {
    const { success, data = 'None' } = setting.safeParse(undefined);
    return [name, success ? String(data) : 'Required'];
  });
  expect(Object.fromEntries(tableUnder('Settings'))).toEqual(Object.fromEntries(defaults));
});

test('each log message that it explains is one of the server’s', () => {
  const source = textOf('server/src/**');
  const messages = tableUnder('Logs and health').map(([, message]) => message.replace('…', ''));
  expect(messages.filter((message) => !source.includes(message))).toEqual([]);
});

test('no SQL block is left without a test that runs it', () => {
  const tests = textOf('server/test/system/operating-{console,database}.test.ts');
  const titles = BLOCKS.filter(({ language }) => language === 'sql').map(({ title }) => title);
  expect(titles).not.toEqual([]);
  expect(titles.filter((title) => !title || !tests.includes(title))).toEqual([]);
});

test('the changelog names the database’s version', () => {
  expect(textOf('CHANGELOG.md')).toContain(Object.keys(MIGRATIONS).sort().at(-1));
});
