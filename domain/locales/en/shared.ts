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

/** What both the app and the server say. */
export const shared = {
  ...labels,
  ...billWords,
  deviceHistory,
  endings,
  erased: { name: 'Deleted account', contact: 'Erased customer', text: '[removed]' },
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
  retry: 'Try again in $t(durations.{{unit}}).',
  durations: {
    second_one: '{{count}} second',
    second_other: '{{count}} seconds',
    minute_one: '{{count}} minute',
    minute_other: '{{count}} minutes',
    hour_one: '{{count}} hour',
    hour_other: '{{count}} hours',
    day_one: '{{count}} day',
    day_other: '{{count}} days',
  },
} as const;
