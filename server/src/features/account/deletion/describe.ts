import { hash } from 'node:crypto';
import { DAY_MS, ERASURE, type Deletion } from '@mendlane/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { isUnstarted, type Consequences } from './consequences';

export const erasureTimes = (now: Date) => ({
  eraseFrom: addMilliseconds(now, ERASURE.days * DAY_MS),
  eraseBy: addMilliseconds(now, ERASURE.latestDays * DAY_MS),
});

function describeRepairsAndShop({ shop, repairs, invites, givesOwnPhone }: Consequences) {
  const cancelled = repairs.filter(isUnstarted);
  const atShop = repairs.filter((repair) => !isUnstarted(repair));
  if (!shop) return { cancelled, atShop, shop: null };

  // Counts only, since staff may not read pickup codes.
  const counts = { requests: cancelled.length, devices: atShop.length, invites };
  const { name, outcome, heir } = shop;
  const heirName = heir && (heir.name || heir.email);
  return { cancelled: [], atShop: [], shop: { name, outcome, heirName, givesOwnPhone, ...counts } };
}

/** Work that merely goes on at the shop changes no consequence. */
function versionOf(consequences: Consequences): string {
  const { shop, repairs, warranties, records, savedDevices, invites, givesOwnPhone } = consequences;
  const gist = [
    repairs.map((repair) => [repair.id, isUnstarted(repair)]),
    warranties.map(({ id }) => id),
    [shop?.id, shop?.outcome, shop?.heir?.id],
    [records, savedDevices, invites, givesOwnPhone],
  ];
  return hash('sha256', JSON.stringify(gist), 'base64url');
}

export function describeConsequences(consequences: Consequences, now: Date): Deletion {
  const { warranties, records, savedDevices } = consequences;
  const { eraseFrom, eraseBy } = erasureTimes(now);
  return {
    ...describeRepairsAndShop(consequences),
    warranties,
    records,
    savedDevices,
    eraseFrom: eraseFrom.toISOString(),
    eraseBy: eraseBy.toISOString(),
    version: versionOf(consequences),
  };
}
