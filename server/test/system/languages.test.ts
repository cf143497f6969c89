import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@mendlane/domain';
import { Piscina } from 'piscina';
import { expect, onTestFinished, test, vi } from 'vitest';
import { server as english } from '../../../domain/locales/en/server';
import { server as japanese } from '../../../domain/locales/ja/server';
import { inPseudoLanguage, plainTextFinder } from '../../../domain/test/pseudo-language';
import { findCode } from '../../../dev/inbox';
import { wordPdf } from '../../src/features/records/pdf/documents';
import { columnNamed, kindNamed, serviceNamed } from '../../src/features/shop/prices/file/names';
import { formatTime, moneyIn } from '../../src/format';
import { translator } from '../../src/i18n';
import { refusal } from '../support/client';
import { collectedRepair, fetchPdf } from '../support/pdf';
import { newNetwork, useServer } from '../support/server';
import { newAddress, openCounter, trackingPath } from '../support/walk-ins';

const server = useServer();

const ask = (url: string, language: string) =>
  server.app.inject({ url, remoteAddress: newNetwork(), headers: { 'accept-language': language } });
const languageOf = (markup: string) => /<html lang="(.+?)"/.exec(markup)[1];
const nextLanguage = async (address: string) =>
  languageOf((await server.mail.next(address)).parsed.html);
const linesOf = (markup: string) => markup.split(/<style.*?<\/style>|<[^>]+>|&#?\w+;/s);

test.each([
  ['de-CH', 'de'],
  ['fr, en;q=0.3, es-MX;q=0.8', 'es'],
  ['de;q=0, pt', 'pt-BR'],
  ['*, de;q=0.5', 'en'],
  [';;,q=,__proto__', 'en'],
  ['', 'en'],
])('Accept-Language “%s” gets errors and pages in %s', async (header, language) => {
  const [error, page] = [await ask('/me', header), await ask('/track/none', header)];
  const message = translator(language)('problems.signed_out');
  expect(error.json().error).toMatchObject({ code: 'signed_out', message });
  expect(languageOf(page.body)).toBe(language);
  for (const { headers } of [error, page]) expect(headers.vary).toContain('accept-language');
});

test('a code comes in the language asked in, until the account has its own', async () => {
  const email = newAddress();
  const askForCode = (address: string) =>
    server.visitor().send({
      method: 'POST',
      url: '/auth/code',
      body: { email: address },
      headers: { 'accept-language': 'es' },
    });
  await askForCode(email);
  expect(await nextLanguage(email)).toBe('es');

  const person = await server.signIn();
  expect(await person.patch('/me', { locale: 'de_DE!' })).toMatchObject(
    refusal(422, 'invalid', 'locale'),
  );
  expect((await person.patch('/me', { locale: 'de-AT' })).body.locale).toBe('de-AT');
  await askForCode(person.user.email);
  expect(await nextLanguage(person.user.email)).toBe('de');
});

test.each(LANGUAGES)('a code opens its e-mail’s subject in %s', (language) => {
  for (const mail of ['signInMail.code', 'emailChangeMail.code']) {
    expect(findCode(translator(language)(`${mail}.subject`, { code: '012345' }))).toBe('012345');
  }
});

test.each([
  ['en', 'USD', 'America/New_York', '$89.00', '7:00 PM'],
  ['en', 'CAD', 'America/Toronto', 'CA$89.00', '7:00 p.m.'],
  ['en', 'GBP', 'Europe/London', '£89.00', '00:00'],
  ['de', 'EUR', 'Europe/Berlin', '89,00 €', '1:00'],
  ['es', 'EUR', 'Europe/Madrid', '89,00 €', '1:00'],
  ['pt-BR', 'BRL', 'America/Sao_Paulo', 'R$ 89,00', '21:00'],
  ['ja', 'JPY', 'Asia/Tokyo', '￥8,900', '9:00'],
])(
  'mail and papers in %s write %s and the time in %s their own way',
  (language, currency, zone, money, time) => {
    const t = translator(language);
    expect(moneyIn(t, currency)(8900).replace(/\s/, ' ')).toBe(money);
    expect(formatTime(t, new Date('2027-01-08T00:00Z'), zone)).toBe(time);
  },
);

test('a shop’s language decides its papers, its invites and mail to its walk-ins', async () => {
  const shop = await openCounter(server);
  await shop.staff.patch(`/shops/${shop.shopId}`, { language: 'de' });
  const [invited, email] = [newAddress(), newAddress()];
  await shop.staff.post(`/shops/${shop.shopId}/invites`, { email: invited });
  const { id } = await shop.enter({ contact: { name: 'Maya Chen', email } });
  expect([await nextLanguage(invited), await nextLanguage(email)]).toEqual(['de', 'de']);
  const { pdf } = await fetchPdf(server, shop.staff, `/repairs/${id}/slip.pdf`);
  expect((await pdf.getMetadata()).info.Language).toBe('de');
});

test('mail, pages and papers hold no text from outside the locale files', async () => {
  // In the place of Japanese, whose dates have no Latin letters. Other files share these words.
  const real = { ...japanese };
  Object.assign(japanese, inPseudoLanguage(english), { language: 'ja' });
  onTestFinished(() => void Object.assign(japanese, real));
  const shop = await openCounter(server, { language: 'ja' });
  const { staff, customer, shopId } = shop;
  for (const person of [staff, customer]) await person.patch('/me', { locale: 'ja' });
  await server.dueJobsDone('approval-mail');
  const earlier = server.mail.mails.length;
  const email = newAddress();
  const walkIn = await shop.enter({ contact: { name: 'Maya Chen', email } });
  const record = await collectedRepair(shop);
  const invited = newAddress();
  await staff.post(`/shops/${shopId}/invites`, { email: invited });
  await server.mail.next(invited);
  await staff.post(`/repairs/${walkIn.id}/estimate`, { estimateMinor: 8900 });
  await server.dueMailSent();
  await shop.finish(await shop.enter({ contact: { name: 'Maya Chen', email } }));
  await server.visitor().post('/auth/code', { email: customer.user.email });
  await server.mail.nextCode(customer.user.email);
  await server.dueMailSent();
  const readers = [email, invited, staff.user.email, customer.user.email];
  const mails = server.mail.mails.slice(earlier).filter(({ to }) => readers.includes(to));
  expect(new Set(mails.map(({ to }) => to))).toEqual(new Set(readers));

  const share = await customer.post(`/devices/${record.deviceId}/shares`, { id: randomUUID() });
  const paths = [trackingPath(walkIn), new URL(share.body.url).pathname, '/unsubscribe/none'];
  const pages = await Promise.all(paths.map((path) => ask(path, 'ja')));

  const draws = vi.spyOn(Piscina.prototype, 'run');
  const printed: string[] = [];
  for (const [who, path] of [
    [staff, `/repairs/${walkIn.id}/slip.pdf`],
    [staff, `/repairs/${walkIn.id}/tag.pdf`],
    [staff, `/shops/${shopId}/poster.pdf`],
    [customer, `/repairs/${record.id}/receipt.pdf`],
    [customer, `/repairs/${record.id}/record.pdf`],
    [customer, `/devices/${record.deviceId}/history.pdf`],
  ]) {
    await fetchPdf(server, who, path);
    JSON.stringify(wordPdf(translator('ja'), draws.mock.lastCall[0].source), (key, value) => {
      if (key === 'texts') printed.push(...value.map(([, words]) => words ?? ''));
      if (['kind', 'heading', 'smallPrint'].includes(key)) printed.push(value ?? '');
      return value;
    });
  }

  const { body: details } = await staff.get(`/shops/${shopId}`);
  const findPlain = plainTextFinder([
    walkIn,
    record,
    details,
    readers,
    'mendlane.example',
    'America/New York',
    'New York',
  ]);
  const markup = [...mails.map(({ parsed }) => parsed.html), ...pages.map(({ body }) => body)];
  const lines = mails.flatMap(({ subject, text }) => [subject, ...text.split('\n')]);
  expect(findPlain([...lines, ...markup.flatMap(linesOf), ...printed, 'Stray'])).toEqual(['Stray']);
});

test('a price file may name its columns, kinds and services in any language', () => {
  expect(['Preis', 'Modelo', 'Serviço'].map(columnNamed)).toEqual(['price', 'model', 'service']);
  expect(['AKKU', 'pantalla'].map(serviceNamed)).toEqual(['battery', 'screen']);
  expect(kindNamed('Handy')).toBe('smartphone');
});
