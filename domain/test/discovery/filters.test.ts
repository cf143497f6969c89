import { expect, test } from 'vitest';
import { bandsOf, opensAtWeekends, typedHoursSchema, typicalTurnaroundDays } from '../../src';

test.each([
  [null, null, null],
  [null, 3, 3],
  [0, 3, 0],
  [11.9, 3, 0],
  [20, null, 1],
  [60, 0, 3],
])(
  'measured %s hours and stated %s days make %s days',
  (measuredTurnaroundHours, turnaroundDays, days) => {
    expect(typicalTurnaroundDays({ measuredTurnaroundHours, turnaroundDays })).toBe(days);
  },
);

test.each([
  ['fri', false],
  ['sat', true],
  ['sun', true],
])('a late night on %s is weekend opening: %s', (day, expected) => {
  expect(opensAtWeekends(typedHoursSchema.parse({ [day]: [['22:00', '02:00']] }))).toBe(expected);
});

test.each([
  [{ lat: 0 }, Infinity],
  [{ lat: 0, openNow: true }, 50],
  [{ lat: 0, sort: 'soonest' }, 50],
  [{ lat: 0, sort: 'soonest', anyDistance: true }, Infinity],
  [{ lat: 0, sort: 'quickest', withinKm: 5 }, 5],
  [{ openNow: true, withinKm: 5 }, Infinity],
] as const)('%j reaches %s km', (query, km) => {
  expect(bandsOf(query).at(-1)?.toKm).toBe(km);
});
