import { readdirSync } from 'node:fs';
import { problem } from '@mendlane/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { expect, test } from 'vitest';
import { formatDate } from '../../src/format';
import { invalidField, refuseUntil } from '../../src/http/refusal';
import { translator } from '../../src/i18n';
import { readSettings } from '../../src/settings';
import { useServer } from '../support/server';

const server = useServer();
const t = translator();

test('a refusal gives each problem as a sentence and as a code', async () => {
  const user = await server.signIn();
  const { body } = await user.patch('/me', { name: 'x'.repeat(81), notifyEnabled: 7 });
  const detail = 'Invalid input: expected boolean, received number';
  expect(body.error).toEqual({
    code: 'invalid',
    message: 'Some details need another look.',
    problem: { code: 'invalid', params: {} },
    fields: { name: 'Use at most 80 characters.', notifyEnabled: detail },
    fieldProblems: {
      name: { code: 'too_long', params: { count: 80 } },
      notifyEnabled: { code: 'malformed', params: { detail } },
    },
  });
});

test('an operator gets a sentence from a shared rule', () => {
  expect(() => readSettings({ SUPPORT_EMAIL: 'help' })).toThrow('SUPPORT_EMAIL Enter an e-mail');
});

test('no two subjects word the same code', async () => {
  const folder = new URL('../../../domain/locales/en/problems/', import.meta.url);
  const files = await Promise.all(
    readdirSync(folder).map((name) => import(new URL(name, folder).href)),
  );
  const codes = files.flatMap(Object.values).flatMap(Object.keys);
  expect(codes).toContain('too_long');
  expect(codes).toEqual([...new Set(codes)]);
});

test.each([1, 30, 60, 61, 3599, 3600, 86_399, 86_400])(
  'a wait of %i s is rounded up',
  (seconds) => {
    const [now, until] = [new Date(0), addSeconds(0, seconds)];
    const wait = formatDistanceStrict(until, now, { roundingMethod: 'ceil' });
    expect(
      refuseUntil(until, now, problem('download_limit', { limit: 5 })).answer(t),
    ).toMatchObject({
      retryAfterSeconds: seconds,
      body: {
        error: { message: `Your data can be downloaded 5 times an hour. Try again in ${wait}.` },
      },
    });
  },
);

test.each(['{{device}}', '{{- device}}', '{{usual}}', '$t(retry)', '$t(', "$& $' $$", '<b>"}\n'])(
  '%j stays as it was typed',
  (typed) => {
    const mail = t('moveMail.checked_in', { shop: typed, device: 'Pixel', returnObjects: true });
    expect(mail.body).toBe(`${typed} now has your Pixel.`);

    const cause = problem('currency_unknown', { currency: typed, usual: 'EUR' });
    expect(invalidField('currency', cause).answer(t).body.error.fields).toEqual({
      currency: `“${typed}” isn’t a currency code. Use one like EUR.`,
    });
  },
);

test.each([
  ['en', 'America/New_York', 'Oct 5, 2027'],
  ['en', 'US/Pacific', 'Oct 5, 2027'],
  ['en', 'UTC', '5 Oct 2027'],
  ['en', 'Africa/Casablanca', '5 Oct 2027'],
  ['en', 'Europe/London', '5 Oct 2027'],
  ['en', 'Asia/Kolkata', '5 Oct 2027'],
  ['de', 'America/New_York', '5. Okt. 2027'],
  ['pt-BR', 'Europe/Lisbon', '5 de out. de 2027'],
])('a date in %s for a shop in %s has its month named: %s', (language, zone, written) => {
  expect(formatDate(translator(language), '2027-10-05', zone)).toBe(written);
});
