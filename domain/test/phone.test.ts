import { expect, test } from 'vitest';
import { formatPhone, parsePhone } from '../src/phone';
import { inEnglish } from './support';

test.each([
  ['(212) 555-0142', 'US', '+12125550142'],
  ['1.212.555.0142', 'US', '+12125550142'],
  ['020 7946 0958', 'GB', '+442079460958'],
  ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  [' 0044 20 7946 0958', null, '+442079460958'],
  ['0044 20 7946 0958', 'US', '+442079460958'],
  ['011 44 20 7946 0958', 'US', '+442079460958'],
  ['0011 44 20 7946 0958', 'AU', '+442079460958'],
  ['＋４４ ２０ ７９４６ ０９５８', 'JP', '+442079460958'],
  ['\u202a+44 20 7946 0958\u202c', null, '+442079460958'],
  ['\u200e+44\u200e 20\u200f 7946\u2069 \u20660958', null, '+442079460958'],
  ['\u202a0044 20 7946 0958\u202c', 'US', '+442079460958'],
  ['٠٠٤٤ ٢٠ ٧٩٤٦ ٠٩٥٨', null, '+442079460958'],
  ['۰۲۰ ۷۹۴۶ ۰۹۵۸', 'GB', '+442079460958'],
  ['+४४ २० ७९४६\u2011०९५८', 'IN', '+442079460958'],
  ['01\u202f99\u202f00\u202f12\u202f34', 'FR', '+33199001234'],
])('"%s" in %s is %s', (text, country, value) => {
  expect(parsePhone(text, country)).toEqual({ ok: true, value });
});

test.each([
  ['555-01', 'US', 'full phone number'],
  ['call me', 'US', 'full phone number'],
  ['020 7946 0958', null, 'country code'],
  ['020 7946 0958', 'ZZ', 'country code'],
  ['212 555 0142 ext. 7', 'US', 'extension'],
])('"%s" in %s is refused: %s', (text, country, cause) => {
  expect(inEnglish(parsePhone(text, country).problem)).toContain(cause);
});

test('a number as shown reads back unchanged', () => {
  expect(formatPhone('+442079460958')).toBe('+44 20 7946 0958');
  expect(parsePhone('+44 20 7946 0958')).toEqual({ ok: true, value: '+442079460958' });
});
