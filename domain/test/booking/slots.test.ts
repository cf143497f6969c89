import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  dateInZone,
  DAY_MS,
  isOfferedSlot,
  listSlots,
  nextSlot,
  openState,
  slotDays,
  timezoneField,
  weekdayOf,
  type Schedule,
} from '../../src';
import { aSchedule, daily, SEEDED } from '../support';

const utcTimes = (slots: Date[]) => slots.map((slot) => slot.toISOString().slice(11, 16));

function slotsOn(schedule: Schedule, date: string): string[] {
  const now = new Date(Date.parse(date) - 3 * DAY_MS);
  return utcTimes(slotDays(schedule, now).find((day) => day.date === date)?.slots ?? []);
}

afterEach(() => void vi.unstubAllEnvs());

test('New York opens an hour earlier in UTC once its clocks go forward', () => {
  const shop = aSchedule('America/New_York', daily(['09:00', '17:00']));
  expect(slotsOn(shop, '2027-03-12')[0]).toBe('14:00');
  expect(slotsOn(shop, '2027-03-15')[0]).toBe('13:00');

  const now = new Date('2027-03-11T00:00Z');
  expect(listSlots(shop, now).filter((slot) => isOfferedSlot(shop, slot, now))).toHaveLength(224);
});

test('an afternoon on the day of the change has all its slots', () => {
  const slots = slotsOn(aSchedule('America/New_York', daily(['13:00', '18:00'])), '2027-03-14');
  expect([slots.length, slots[0], slots.at(-1)]).toEqual([10, '17:00', '21:30']);
});

test('a span across a clock change has as many slots as really fit', () => {
  const shop = aSchedule('Europe/Berlin', daily(['01:00', '04:00']));
  expect(slotsOn(shop, '2027-03-28')).toEqual(['00:00', '00:30', '01:00', '01:30']);
  expect(new Set(slotsOn(shop, '2027-10-31')).size).toBe(8);
});

test('Kathmandu’s slots fall on the quarter hour', () => {
  const shop = aSchedule('Asia/Kathmandu', daily(['09:00', '10:30']));
  expect(slotsOn(shop, '2027-02-01')).toEqual(['03:15', '03:45', '04:15']);
});

test('Friday night runs into a closed Saturday', () => {
  const shop = aSchedule('Europe/London', { fri: [['22:00', '02:00']] });
  const now = new Date('2027-01-09T00:10Z');
  expect(openState(shop, now)).toEqual({ open: true, changesAt: new Date('2027-01-09T02:00Z') });
  expect(utcTimes(slotDays(shop, now)[0]?.slots ?? [])).toEqual(['00:30', '01:00', '01:30']);
});

test.each(['05:00', '14:45', '23:59'])('at %s UTC, the last bookable day is whole', (time) => {
  const shop = aSchedule('America/New_York', daily(['09:00', '17:00']));
  const last = slotDays(shop, new Date(`2027-01-08T${time}Z`)).at(-1);
  expect([last?.date, last?.slots.length]).toEqual(['2027-01-22', 16]);
});

test('a slot must end by its span’s close', () => {
  const shop = aSchedule('UTC', daily(['09:00', '12:15'], ['13:00', '16:45']));
  const offered = (time: string) =>
    isOfferedSlot(shop, new Date(`2027-02-01T${time}Z`), new Date('2027-02-01T00:00Z'));
  expect(slotsOn(shop, '2027-02-01')).toHaveLength(13);
  expect(['09:10', '11:30', '12:00', '12:30', '16:00', '16:30'].filter(offered)).toEqual([
    '11:30',
    '16:00',
  ]);
});

test('Auckland’s Monday is a Monday on a phone in Los Angeles', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const shop = aSchedule('Pacific/Auckland', { mon: [['09:00', '17:00']] });
  const day = slotDays(shop, new Date('2027-01-29T00:00Z')).find(({ slots }) => slots.length > 0);
  expect(day?.date).toBe('2027-02-01');
  expect(day?.slots[0]).toEqual(new Date('2027-01-31T20:00Z'));
  expect(weekdayOf('2027-02-01')).toBe('mon');
});

test.each([
  ['Asia/Kolkata', true],
  ['Asia/Calcutta', true],
  ['Europe/Kyiv', true],
  ['+01:00', false],
  ['Europe/Atlantis', false],
  ['', false],
])('the zone "%s" saves: %s', (zone, saves) => {
  expect(timezoneField.safeParse(zone).success).toBe(saves);
});

test('a closure overrides the week on both of its end dates', () => {
  const closures = [{ from: '2027-02-02', to: '2027-02-03', reason: null }];
  const shop = { ...aSchedule('UTC', daily(['09:00', '10:00'])), closures };
  const counts = [1, 2, 3, 4].map((day) => slotsOn(shop, `2027-02-0${day}`).length);
  expect(counts).toEqual([2, 0, 0, 2]);
});

test('in any zone, slots are the coming 14 days’ half hours that Intl puts inside the hours', () => {
  const zones = fc.constantFrom(
    'America/New_York',
    'America/Santiago',
    'Europe/Berlin',
    'Africa/Cairo',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'UTC',
  );
  const QUARTER_MS = 15 * 60_000;
  const matchesIntl = fc.property(zones, fc.nat(365 * 96), (timeZone, quarter) => {
    const now = Date.parse('2027-01-01') + quarter * QUARTER_MS;
    const clock = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const dayOf = (instant: Date | number) => Date.parse(clock.format(instant).slice(0, 10));
    const expected = Array.from(
      { length: 16 * 96 },
      (_, step) => new Date(now + (step + 1) * QUARTER_MS),
    )
      .filter((instant) => / (09|1[0-6]):[03]0$/.test(clock.format(instant)))
      .filter((instant) => dayOf(instant) - dayOf(now) <= 14 * DAY_MS);

    expect(listSlots(aSchedule(timeZone, daily(['09:00', '17:00'])), new Date(now))).toEqual(
      expected,
    );
    expect(dateInZone(new Date(now), timeZone)).toBe(clock.format(now).slice(0, 10));
  });
  fc.assert(matchesIntl, SEEDED);
});

test('the next slot is the first that is listed, however far off', () => {
  const closures = [{ from: '2027-03-15', to: '2027-04-02', reason: null }];
  const shop = { ...aSchedule('America/New_York', daily(['22:00', '03:00'])), closures };
  const isFirst = fc.property(fc.nat(30 * 24 * 60), (minute) => {
    const now = new Date(Date.UTC(2027, 2, 8, 0, minute));
    expect(nextSlot(shop, now)).toEqual(listSlots(shop, now)[0]);
  });
  fc.assert(isFirst, SEEDED);
});
