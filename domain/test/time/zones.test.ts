import { afterEach, expect, test, vi } from 'vitest';
import { HOUR_MS, instantInZone, zoneOffset } from '../../src';

const CHANGES = [
  { zone: 'America/New_York', at: '2027-03-14T07:00Z', before: -5, after: -4 },
  { zone: 'America/New_York', at: '2027-11-07T06:00Z', before: -4, after: -5 },
  { zone: 'Europe/Berlin', at: '2027-03-28T01:00Z', before: 1, after: 2 },
  { zone: 'Europe/Berlin', at: '2027-10-31T01:00Z', before: 2, after: 1 },
  { zone: 'Australia/Lord_Howe', at: '2027-04-03T15:00Z', before: 11, after: 10.5 },
];

afterEach(() => void vi.unstubAllEnvs());

test.each(CHANGES)(
  '$zone changes at $at, wherever the machine is',
  ({ zone, at, before, after }) => {
    for (const machine of ['UTC', 'America/Los_Angeles', zone]) {
      vi.stubEnv('TZ', machine);
      for (let hours = -26; hours <= 26; hours += 0.5) {
        const offset = zoneOffset(Date.parse(at) + hours * HOUR_MS, zone) / HOUR_MS;
        expect(offset, `${hours} h from the change, in ${machine}`).toBe(
          hours < 0 ? before : after,
        );
      }
    }
  },
);

test('a skipped time moves forward, and a repeated time is its first', () => {
  expect(instantInZone('2027-03-28', 150, 'Europe/Berlin')).toEqual(new Date('2027-03-28T01:30Z'));
  expect(instantInZone('2027-10-31', 150, 'Europe/Berlin')).toEqual(new Date('2027-10-31T00:30Z'));
});
