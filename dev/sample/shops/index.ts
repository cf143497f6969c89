import type { NewShop } from '@mendlane/domain';
import { BENGALURU } from './bengaluru';
import { BERLIN } from './berlin';
import { readHours } from './hours';
import { LONDON } from './london';
import { NEW_YORK } from './new-york';
import { SAN_FRANCISCO } from './san-francisco';
import { SAO_PAULO } from './sao-paulo';
import { SYDNEY } from './sydney';
import { TAXES } from './taxes';
import { TOKYO } from './tokyo';

const CITIES = [NEW_YORK, SAN_FRANCISCO, SAO_PAULO, LONDON, BERLIN, BENGALURU, TOKYO, SYDNEY];

/** The shop that the staff test login owns. */
export const HOME_SHOP = 'Copper Trace Repair';
export const UNAPPROVED_SHOP = 'Gramercy Gadget Care';

const TERMS = `Back up your data before a repair. We ask before doing work above the estimate.
Liquid damage carries no warranty. Devices left for 90 days after we tell you that they are ready may be recycled.`;

export const SHOPS: { owner: string; details: NewShop }[] = CITIES.flatMap(({ shops, ...city }) =>
  shops.map(({ name, owner, address, at, phone, hours, kinds, turnaround }) => ({
    owner,
    details: {
      ...city,
      ...TAXES[city.timezone],
      warrantyMonths: name === HOME_SHOP ? 6 : null,
      terms: name === HOME_SHOP ? TERMS : null,
      name,
      addressText: address,
      lat: at?.[0],
      lng: at?.[1],
      phone,
      hours: readHours(hours),
      deviceKinds: kinds,
      turnaroundDays: turnaround?.[0],
      turnaroundNote: turnaround?.[1],
    },
  })),
);
