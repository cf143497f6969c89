// The zero of each script in Unicode 17, but for those that decomposing had already made plain.
const ZEROS = `660 6f0 7c0 966 9e6 a66 ae6 b66 be6 c66 ce6 d66 de6 e50 ed0 f20 1040 1090 17e0 1810
  1946 19d0 1a80 1a90 1b50 1bb0 1c40 1c50 a620 a8d0 a900 a9d0 a9f0 aa50 abf0 104a0 10d30 10d40 11066
  110f0 11136 111d0 112f0 11450 114d0 11650 116c0 116d0 116da 11730 118e0 11950 11bf0 11c50 11d50
  11da0 11de0 11f50 16130 16a60 16ac0 16b50 16d70 1e140 1e2f0 1e4f0 1e5f1 1e950`.split(/\s+/);

const DIGITS = ZEROS.flatMap((zero) =>
  Array.from({ length: 10 }, (_, digit) => String.fromCodePoint(parseInt(zero, 16) + digit)),
).join('');

const withPlainDigits = (column: string) =>
  `translate(${column}, '${DIGITS}', repeat('0123456789', ${ZEROS.length}))`;

export const largeAmounts = /* sql */ `
  -- A change of type fires no row trigger, so closed repairs stay frozen throughout.
  alter table repairs
    alter estimate_minor type numeric(14),
    alter approved_minor type numeric(14),
    alter total_minor type numeric(14);
  alter table status_events alter estimate_minor type numeric(14);

  -- Searches now compare digits as 0 to 9.
  update record_index
  set words = ${withPlainDigits('words')}, long_words = ${withPlainDigits('long_words')}
  where coalesce(long_words, words) ~ '[${DIGITS}]';

  -- One row: the time zone rules by which stored times were worked out.
  create table zone_rules (version text primary key, zones json not null);
`;
