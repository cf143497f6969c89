import * as billWords from './bill';
import { deviceHistory } from './device-history';
import { endings } from './endings';
import * as labels from './labels';
import { account } from './problems/account';
import { bench } from './problems/bench';
import { bill } from './problems/bill';
import { booking } from './problems/booking';
import { discovery } from './problems/discovery';
import { general } from './problems/general';
import { prices } from './problems/prices';
import { rates } from './problems/rates';
import { records } from './problems/records';
import { repairs } from './problems/repairs';
import { reviews } from './problems/reviews';
import { shop } from './problems/shop';
import { team } from './problems/team';
import { walkIns } from './problems/walk-ins';

export const shared = {
  ...labels,
  ...billWords,
  deviceHistory,
  endings,
  erased: { name: 'Gelöschtes Konto', contact: 'Gelöschter Kunde', text: '[entfernt]' },
  problems: {
    ...account,
    ...bench,
    ...bill,
    ...booking,
    ...discovery,
    ...general,
    ...prices,
    ...rates,
    ...records,
    ...repairs,
    ...reviews,
    ...shop,
    ...team,
    ...walkIns,
  },
  retry: 'Bitte warten Sie $t(durations.{{unit}}).',
  durations: {
    second_one: '{{count}} Sekunde',
    second_other: '{{count}} Sekunden',
    minute_one: '{{count}} Minute',
    minute_other: '{{count}} Minuten',
    hour_one: '{{count}} Stunde',
    hour_other: '{{count}} Stunden',
    day_one: '{{count}} Tag',
    day_other: '{{count}} Tage',
  },
} as const;
