import type { ZoneRules } from '@mendlane/domain';
import moment from 'moment-timezone';

// The app carries the table, so it holds only the years in which a repair or a warranty can fall.
const FROM = Date.UTC(2020, 0);
const UNTIL = Date.UTC(2050, 0);

function offsetsOf(name: string) {
  const offsetAt = (instant: number) => moment.tz(instant, name).format('Z');
  const changes = (moment.tz.zone(name)?.untils ?? []).filter(
    (at) => at > FROM && at < UNTIL && offsetAt(at - 1) !== offsetAt(at),
  );
  return { changes: changes.map((at) => at / 1000), offsets: [FROM, ...changes].map(offsetAt) };
}

/** The IANA time zone database, as the installed moment-timezone has it. */
export function packagedZoneRules(): ZoneRules {
  const zones = new Map<string, ZoneRules['zones'][number]>();
  for (const name of moment.tz.names()) {
    const offsets = offsetsOf(name);
    const key = JSON.stringify(offsets);
    zones.set(key, { names: [...(zones.get(key)?.names ?? []), name], ...offsets });
  }
  return { version: moment.tz.dataVersion, zones: [...zones.values()] };
}
