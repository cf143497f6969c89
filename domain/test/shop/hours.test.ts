import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findOverlaps,
  openState,
  spanMinutes,
  typedClosureSchema,
  typedHoursSchema,
  WEEKDAYS,
  type Span,
} from '../../src';
import { aSchedule, daily, inEnglish, SEEDED } from '../support';

const problems = (hours: object) =>
  typedHoursSchema.safeParse(hours).error?.issues.map(({ message }) => inEnglish(message)) ?? [];

test.each<[Span, number[]]>([
  [
    ['09:00', '17:00'],
    [540, 1020],
  ],
  [
    ['09:00', '24:00'],
    [540, 1440],
  ],
  [
    ['09:00', '23:59'],
    [540, 1440],
  ],
  [
    ['22:00', '02:00'],
    [1320, 1560],
  ],
  [
    ['09:00', '09:00'],
    [540, 1980],
  ],
])('the span %j covers minutes %j', (span, minutes) => {
  expect(spanMinutes(span)).toEqual(minutes);
});

test.each([
  [
    {
      mon: [
        ['09:00', '12:00'],
        ['12:00', '17:00'],
      ],
    },
    [],
  ],
  [
    {
      mon: [
        ['12:00', '17:00'],
        ['09:00', '13:00'],
      ],
    },
    ['12:00–17:00 overlaps 09:00–13:00.'],
  ],
  [{ sun: [['22:00', '02:00']], mon: [['01:00', '05:00']] }, ['01:00–05:00 overlaps 22:00–02:00.']],
  [daily(['00:00', '24:00']), []],
  [{}, ['Open on at least one day.']],
  [{ mon: [['24:00', '17:00']] }, ['Use a time like 09:30.']],
])('hours %j have the problems %j', (hours, expected) => {
  expect(problems(hours)).toEqual(expected);
});

test('an overlap is found exactly when some hour of the week is covered twice', () => {
  const time = (hour: number) => `${String(hour % 24).padStart(2, '0')}:00`;
  const span = fc.record({
    day: fc.constantFrom(...WEEKDAYS),
    open: fc.nat(23),
    length: fc.integer({ min: 1, max: 24 }),
  });
  const matchesCounting = fc.property(fc.array(span, { maxLength: 6 }), (spans) => {
    const hours = daily();
    const covered = spans.flatMap(({ day, open, length }) => {
      hours[day] = [...hours[day], [time(open), time(open + length)]];
      return Array.from({ length }, (_, hour) => (WEEKDAYS.indexOf(day) * 24 + open + hour) % 168);
    });
    expect(findOverlaps(hours).length > 0).toBe(new Set(covered).size < covered.length);
  });
  fc.assert(matchesCounting, SEEDED);
});

test.each([
  ['08:59', false, '2027-02-01T09:00Z'],
  ['09:00', true, '2027-02-01T17:00Z'],
  ['17:00', false, '2027-02-08T09:00Z'],
])('at %s on Monday, with spans that touch, open is %s until %s', (time, open, until) => {
  const shop = aSchedule('UTC', {
    mon: [
      ['09:00', '12:00'],
      ['12:00', '17:00'],
    ],
  });
  expect(openState(shop, new Date(`2027-02-01T${time}Z`))).toEqual({
    open,
    changesAt: new Date(until),
  });
});

test('a shop that never closes has no next change, even across a clock change', () => {
  const shop = aSchedule('America/Santiago', daily(['00:00', '23:59']));
  for (const now of ['2027-03-30T12:00Z', '2027-08-30T12:00Z']) {
    expect(openState(shop, new Date(now))).toEqual({ open: true, changesAt: null });
  }
});

test('a closure cannot end before it begins', () => {
  const { error } = typedClosureSchema.safeParse({ from: '2027-12-26', to: '2027-12-25' });
  expect(error?.issues).toMatchObject([{ path: ['to'] }]);
});
