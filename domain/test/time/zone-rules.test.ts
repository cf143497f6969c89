import fc from 'fast-check';
import moment from 'moment-timezone';
import { afterEach, expect, test, vi } from 'vitest';
import { packagedZoneRules } from '../../../scripts/packaged-zone-rules';
import { isTimeZone, setZoneRules, timeInZone, wallClock, zoneRules } from '../../src';
import { SEEDED } from '../support';

const shipped = zoneRules();
const MONDAY = new Date('2027-01-11T16:00Z');

afterEach(() => {
  setZoneRules(shipped);
  vi.unstubAllEnvs();
});

test('the shipped rules are the package’s, or else `npm run zones` is due', () => {
  expect(shipped).toEqual(packagedZoneRules());
});

test('every zone’s clocks read as the package says', () => {
  const years = { min: new Date('2020'), max: new Date('2050'), noInvalidDate: true };
  const instants = fc.sample(fc.date(years), { ...SEEDED, numRuns: 20, unbiased: true });
  for (const zone of moment.tz.names()) {
    expect(
      instants.map((at) => `${zone} ${wallClock(at, zone).toISOString().slice(0, 16)}`),
    ).toEqual(instants.map((at) => `${zone} ${moment.tz(at, zone).format('YYYY-MM-DDTHH:mm')}`));
  }
});

test.each([
  ['America/Vancouver', '09:00'],
  ['America/Los_Angeles', '08:00'],
  ['Africa/Casablanca', '16:00'],
  ['Europe/Kyiv', '18:00'],
  ['Europe/Kiev', '18:00'],
  ['america/st_johns', '12:30'],
  ['PST', '08:00'],
])('%s is a zone, in which it is %s', (zone, time) => {
  expect(isTimeZone(zone)).toBe(true);
  expect(timeInZone(MONDAY, zone)).toBe(time);
});

test.each(['Mars/Olympus', '+01:00', '', 'constructor'])('“%s” is no zone', (name) => {
  expect(isTimeZone(name)).toBe(false);
});

test('a device whose zone has no known name keeps its own time', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  const ownTime = MONDAY.toTimeString().slice(0, 5);
  expect(timeInZone(MONDAY, 'GMT+05:30')).toBe(ownTime);
});

test('other rules hold at once, and say whether a zone in use has changed', () => {
  const fixing = (name: string) => ({
    version: '2099a',
    zones: [{ names: [name], changes: [], offsets: ['+03:00'] }, ...shipped.zones],
  });
  expect(timeInZone(MONDAY, 'Europe/Berlin')).toBe('17:00');
  expect(setZoneRules(fixing('Europe/Atlantis'))).toBe(false);
  expect(setZoneRules(fixing('Europe/Berlin'))).toBe(true);
  expect(timeInZone(MONDAY, 'Europe/Berlin')).toBe('19:00');
});
