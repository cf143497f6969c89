import { domainToASCII } from 'node:url';
import { expect, test } from 'vitest';
import { emailField, formatEmail, problem } from '../src';

test.each([
  ['kunde@müller.example', 'kunde@xn--mller-kva.example'],
  ['Kunde@MU\u0308LLER.example', 'kunde@xn--mller-kva.example'],
  ['kunde@XN--MLLER-KVA.example', 'kunde@xn--mller-kva.example'],
  ['r&d@shop.example', 'r&d@shop.example'],
  ['a/b=c#1@shop.example', 'a/b=c#1@shop.example'],
  ['o’brien@shop.example', "o'brien@shop.example"],
  ['\u202a ada@shop.example\u202c\u200b', 'ada@shop.example'],
  ['ａｄａ＠ｓｈｏｐ。ｅｘａｍｐｌｅ', 'ada@shop.example'],
])('%s is stored as %s', (typed, stored) => {
  expect(emailField.parse(typed)).toBe(stored);
});

test.each(['straße.example', 'ПРИМЕР.испытание', '例え.テスト', 'مثال.إختبار', 'example.ΟΔΟΣ'])(
  'the domain %s is encoded as a browser does it, and reads back',
  (domain) => {
    const stored = emailField.parse(`a@${domain}`);
    expect(stored).toBe(`a@${domainToASCII(domain)}`);
    expect(formatEmail(stored)).not.toContain('xn--');
    expect(emailField.parse(formatEmail(stored))).toBe(stored);
  },
);

test.each(['a@xn--shop-.example', 'a@xn--9.example', 'a@shop.example'])(
  '%s is shown as it is stored, and never as another address',
  (stored) => {
    expect(formatEmail(emailField.parse(stored))).toBe(stored);
  },
);

test.each([
  ['jörg@shop.example', 'email_letters'],
  ['ada@shop.example»', 'email_format'],
  ['ada@shop', 'email_format'],
  ['ada@mül ler.example', 'email_format'],
  ['a..b@shop.example', 'email_format'],
  ['a@b@müller.example', 'email_format'],
  ['a@shop.example,b@shop.example', 'email_format'],
  ['a@shop.example\nBcc: b', 'email_format'],
  ['=?utf-8?q?b=40c?=@shop.example', 'email_format'],
  [`a@${'ü'.repeat(250)}.example`, 'email_format'],
])('%j is refused as %s', (typed, code) => {
  expect(emailField.safeParse(typed).error.issues.map(({ message }) => message)).toEqual([
    problem(code),
  ]);
});
