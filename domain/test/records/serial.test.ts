import { expect, test } from 'vitest';
import { isSameSerial, serialEnding, serialKey, serialsDiffer } from '../../src';

test.each(['pf3k9xq7', 'PF3K 9XQ7', 'pf-3k–9x−q7', 'ＰＦ３Ｋー９ＸＱ７', 'PF٣K\u200b9XQ\u00a07'])(
  '“%s” is the serial PF3K9XQ7',
  (typed) => {
    expect(isSameSerial(typed, 'PF3K9XQ7')).toBe(true);
    expect(serialsDiffer(typed, 'PF3K9XQ1')).toBe(true);
    expect(serialEnding(typed)).toBe('9XQ7');
  },
);

test.each([null, '', 'n/a', 'none', 'unknown', 'not sure', 'no idea sorry', '---', '0000 0000'])(
  '“%s” is no serial, so it neither joins nor parts two devices',
  (typed) => {
    expect(serialKey(typed)).toBeNull();
    expect(isSameSerial(typed, typed)).toBe(false);
    expect(serialsDiffer(typed, 'PF3K9XQ7')).toBe(false);
  },
);

test('a serial of letters alone matches however it is typed again', () => {
  expect(isSameSerial('KXQWJ-HRTVM', 'kxqwj hrtvm')).toBe(true);
});
