import { expect, test } from 'vitest';
import { opensAtWeekends, typedHoursSchema, typicalTurnaroundDays } from '../../src';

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
