import { expect, test } from 'vitest';
import { strikerFor, type Identifiers } from '../../src/features/account/deletion/strike';

const NOBODY = { email: 'ada+fix@example.com', names: [], phones: [], serials: [] };

/** What stands between « and » must go, and all the rest must stay. */
function check(known: Partial<Identifiers>, marked: string, tookPart = true) {
  const strike = strikerFor({ ...NOBODY, ...known });
  const setting = { tookPart, deviceName: 'Apple iPhone 15 Pro Max' };
  expect(strike(marked.replace(/[«»]/g, ''), setting)).toBe(marked.replace(/«.*?»/gs, '[removed]'));
}

test.each([
  ['Ada Byron', '«ADA  BYRON», «Byron, Ada», «adabyron» and «ada»’s adapter from Canada'],
  ['José Núñez-Straße', '🙂 «jose» or Mr «NUNEZ», «Strasse» or «Ｊｏｓé»'],
  ['Sinéad O’Neil', "«O'Neil», «oneil» and «o neil», o dear"],
  ['Дарья Иванова', 'Звонила «ДАРЬЯ».'],
  ['山田 太郎', '«山田太郎»様の電話。«山田»さんに連絡'],
  ['Will Glass', 'Will not charge. Glass is cracked, and it will need new glass.'],
  [
    'Will Glass',
    '«will glass» came. Ask «will», or wait for «Will». «Will» called. Mr «Glass» paid.',
  ],
  ['Mark Long', 'A long mark on the lid. «Mark» will collect it.'],
  ['Max Power', '«Max»’s iPhone 15 Pro Max has no power.'],
  ['Sam E.', 'The same fault, says «Sam E».'],
  ['Don Ho', "Don't open the housing, says «Don»."],
  ['A. J. (x*', 'A j-shaped crack'],
])('the name %s: %s', (name, marked) => {
  check({ names: [name] }, marked);
});

test.each([
  ['+12125550142', '«(212) 555-0142», «+1 212.555.0142», «1-212-555-0142», «555 0142», not 212.00'],
  ['+442079460958', '«020 7946 0958», «+44 (0)20 7946–0958», «00442079460958», not 179460958'],
  ['+919876543210', 'tel«98765 43210» or «09876543210», not 43210'],
])('the number %s: %s', (phone, marked) => {
  check({ phones: [phone] }, marked);
});

test('an address and a serial go in any spelling, and a non-serial stays', () => {
  check({}, '«Ada+Fix@Example.com», «ada+fix at example.com», not nada+fix@example.com');
  check({ serials: ['C02-XK1 JGH5'] }, 'SN«c02xk1jgh5» is «C02X K1JG H5»');
  check({ serials: ['n/a', 'unknown', 'not sure', '1'] }, 'Cause unknown, not sure, n/a, 1 screw');
});

test('in another person’s repair, a first name and a serial are theirs', () => {
  const known = { names: ['Ada Byron'], serials: ['C02XK1JGH5'] };
  check(known, 'Ada bought C02XK1JGH5 from «Ada Byron».', false);
});

test.each([
  ['Cracked Screen', 'Cracked screen. Replaced the cracked screen.'],
  ['Pro Max', 'iPhone 15 Pro Max'],
  ['Will Power', 'It will power off by itself. «Will Power» collects it.'],
])('the name %s leaves the words of another person’s repair: %s', (name, marked) => {
  check({ names: [name] }, marked, false);
});
