import { isStranded, missedDropOff, type Repair } from '@mendlane/domain';

/** Why a drop-off needs a new time. Nobody has missed one at which the shop was shut. */
export function dropOffTrouble(repair: Repair, now: Date): 'stranded' | 'missed' | null {
  if (isStranded(repair)) return 'stranded';
  return missedDropOff(repair, now) ? 'missed' : null;
}

/** The shop's address has changed, and the customer has not been there since. */
export const hasNewAddress = ({ events }: Repair): boolean =>
  events
    .filter(
      ({ kind, to }) => kind === 'address_changed' || (kind === 'move' && to === 'checked_in'),
    )
    .at(-1)?.kind === 'address_changed';
