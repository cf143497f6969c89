import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { SHIPPED_RULES } from './shipped-rules';
import { findZone, zoneDiffers, type ZoneRules } from './zone-rules';

type OffsetAt = (instant: number) => number;

// Node, phones and browsers each carry rules of their own, often years old, so none is asked.
let rules: ZoneRules = SHIPPED_RULES;
const zonesInUse = new Map<string, OffsetAt>();

export const zoneRules = (): ZoneRules => rules;

/** Lets the app follow its server. Tells whether any time worked out so far may now be wrong. */
export function setZoneRules(next: ZoneRules): boolean {
  const outdated = [...zonesInUse.keys()].some((name) => zoneDiffers(name, rules, next));
  if (outdated) zonesInUse.clear();
  rules = next;
  return outdated;
}

export const isTimeZone = (name: string): boolean => findZone(rules, name) !== undefined;

function readZone(name: string): OffsetAt {
  const zone = findZone(rules, name);
  // A shop's zone is always in the rules. A device may call its own anything, like GMT+05:30.
  if (!zone) return (instant) => -new Date(instant).getTimezoneOffset() * millisecondsInMinute;

  const ends = [...zone.changes.map((seconds) => seconds * millisecondsInSecond), Infinity];
  const offsets = zone.offsets.map((offset) => getTimezoneOffset(offset));
  return (instant) => offsets[ends.findIndex((end) => instant < end)] ?? NaN;
}

/** How many milliseconds a zone's clocks are ahead of UTC at an instant. */
export function zoneOffset(instant: number, zone: string): number {
  let offsetAt = zonesInUse.get(zone);
  if (!offsetAt) zonesInUse.set(zone, (offsetAt = readZone(zone)));
  return offsetAt(instant);
}
