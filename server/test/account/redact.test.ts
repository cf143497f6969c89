import { expect, test } from 'vitest';
import type { Identifiers } from '../../src/db/tables/accounts';
import { redactorsFor } from '../../src/features/account/erasure/identifiers';

const NOBODY = { email: 'ada+fix@example.com', names: [], phones: [], serials: [] };

/** What stands between « and » must go, all the rest must stay, and a second pass do nothing. */
function check(known: Partial<Identifiers>, marked: string, country = 'US') {
  const { onOwnRepair } = redactorsFor({ ...NOBODY, ...known });
  const kept = marked.replace(/«.*?»/gs, '[removed]');
  expect(onOwnRepair(marked.replace(/[«»]/g, ''), country)).toBe(kept);
  expect(onOwnRepair(kept, country)).toBe(kept);
}

test.each([
  ['Ada Byron', '«ada  byron», «byron, ada», «adabyron», «ADA», «Ada»’s Adapter from Canada, ada'],
  ['Ada King Byron', '«ada king byron» or «ada byron», Mrs «King», a king'],
  ['José Núñez-Straße', '🙂 «Jose» or Mr «NUNEZ», «Strasse» or «Ｊｏｓé»'],
  ['Sinéad O’Neil', "«O'Neil», «Oneil» and «O Neil», O dear"],
  ['Дарья Иванова', 'Звонила «ДАРЬЯ», «дарья иванова».'],
  ['Işık İnce', '«IŞIK» and «İNCE»'],
  ['ნინო ბერიძე', 'დარეკა «ნინო».'],
  ['山田 太郎', '«山田太郎»様のiPhone«山田»さんに連絡'],
  ['Will Glass', '«will glass» came. «Will» says the glass will crack.'],
  ['Sam E.', 'The same fault, says «sam e». Port E'],
  ['Removed', '«Removed» it, «removed» it'],
  ['A. J. (x*', 'A shaped crack'],
])('the name %s: %s', (name, marked) => {
  check({ names: [name] }, marked);
});

test.each([
  '«(212) 555-0142», «+1 212.555.0142», «1-212-555-0142» or «555 0142».',
  '«020 7946 0958», «+44 (0)20 7946–0958», «00442079460958», tel«98765 43210»',
  '«06.12.34.56.78», «06 12 34 56 78», «0171/2345678», «８０-１２３４-５６７８»',
  'Rang «212-555-0142» 2027-03-01 14:30, and («555-0142») on 1.3.2027',
  'Part 661-04832, model A2338 (2019-2021), 2560x1600, 1,250,000.00 or 12345.50',
  'Rp 1.500.000, $1250000, 1 500 000 ₫, 03/01/2027, iOS 17.4.1',
])('any phone number goes, and other figures stay: %s', (marked) => {
  check({}, marked);
});

test('a short number goes where it is one, and their own even when it looks like an amount', () => {
  check({}, 'Ring «91234567»', 'SG');
  check({ phones: ['+34612345678'] }, '«612.345.678», not 612.345.000');
});

test('any e-mail address goes', () => {
  check({}, '«Ada+Fix@Example.com», «ada+fix at example.com», <«r&d@müller.example»>.');
  check({}, '連絡先は«bo@163.com»です。«用户@例子.中国» 2@49.99, 4K@60Hz');
});

test('an owner’s address leaves their shop’s page with its domain in either form', () => {
  const { onShopPage } = redactorsFor({ ...NOBODY, email: 'chef@xn--mller-kva.example' });
  expect(onShopPage('Chef@Müller.example, chef@xn--mller-kva.example, laden@müller.example')).toBe(
    '[removed], [removed], laden@müller.example',
  );
});

test('a serial goes in any spelling, and a non-serial stays', () => {
  check({ serials: ['C02-XK1 JGH5'] }, 'SN«c02xk1jgh5» is «C02X K1JG H5»');
  check({ serials: ['n/a', 'unknown', 'not sure', '1'] }, 'Cause unknown, not sure, n/a, 1 screw');
});
