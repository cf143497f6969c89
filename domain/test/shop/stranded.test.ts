import { expect, test } from 'vitest';
import {
  disruptionOf,
  listSlots,
  strandedDropOffs,
  typedHoursSchema,
  type Schedule,
  type Span,
  type Status,
} from '../../src';

/** A Monday. */
const NOW = new Date('2027-02-01T08:00Z');

const openMondays = (mon: Span[], rest: Partial<Schedule> = {}): Schedule => ({
  hours: typedHoursSchema.parse({ mon }),
  closures: [],
  timezone: 'Europe/London',
  ...rest,
});
const USUAL = openMondays([['09:00', '17:00']]);
const booked = (time: string, status: Status = 'accepted') => ({
  status,
  confirmedSlot: `2027-02-${time}:00.000Z`,
});

test.each<[string, Span[], string, boolean]>([
  ['at opening', [['09:00', '17:00']], '01T09:00', false],
  ['in the last half hour', [['09:00', '17:00']], '01T16:30', false],
  ['at closing', [['09:00', '17:00']], '01T17:00', true],
  ['that runs past closing', [['09:00', '16:45']], '01T16:30', true],
  ['out of step with the new slots', [['09:15', '17:00']], '01T10:00', false],
  [
    'in a lunch break',
    [
      ['09:00', '12:00'],
      ['13:00', '17:00'],
    ],
    '01T12:30',
    true,
  ],
  [
    'across spans that touch',
    [
      ['09:00', '12:15'],
      ['12:15', '17:00'],
    ],
    '01T12:00',
    false,
  ],
  ['after midnight in an overnight span', [['20:00', '02:00']], '02T01:00', false],
  ['that has passed', [['09:00', '17:00']], '01T07:00', false],
])('a drop-off %s', (_, spans, time, stranded) => {
  expect(strandedDropOffs(openMondays(spans), [booked(time)], NOW)).toHaveLength(Number(stranded));
});

test('no slot on offer is stranded', () => {
  const schedule = openMondays(
    [
      ['09:15', '12:00'],
      ['22:00', '03:00'],
    ],
    { timezone: 'Asia/Kathmandu' },
  );
  const repairs = listSlots(schedule, NOW).map((slot) => ({
    status: 'accepted' as const,
    confirmedSlot: slot.toISOString(),
  }));
  expect(repairs.length).toBeGreaterThan(20);
  expect(strandedDropOffs(schedule, repairs, NOW)).toEqual([]);
});

test('a closure strands only devices still to come, soonest first, and none twice', () => {
  const after = { ...USUAL, closures: [{ from: '2027-02-08', to: '2027-02-08', reason: null }] };
  const [late, early] = [booked('08T15:00'), booked('08T10:00')];
  const others = [booked('01T10:00'), booked('08T11:00', 'checked_in'), booked('08T20:00')];
  expect(disruptionOf({ before: USUAL, after }, [late, early, ...others], NOW)).toEqual({
    stranded: [early, late],
    retimed: 0,
  });
  expect(disruptionOf({ before: USUAL, after }, others, NOW)).toBeNull();
});

test('another time zone retimes every drop-off, unless it keeps the same time', () => {
  const repairs = [booked('01T10:00'), booked('01T16:00')];
  const movedTo = (timezone: string) =>
    disruptionOf({ before: USUAL, after: { ...USUAL, timezone } }, repairs, NOW);
  expect(movedTo('Europe/Paris')).toEqual({ stranded: [repairs[1]], retimed: 2 });
  expect(movedTo('Europe/Lisbon')).toBeNull();
});
