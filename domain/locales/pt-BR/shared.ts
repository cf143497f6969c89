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
  erased: { name: 'Conta excluída', contact: 'Cliente apagado', text: '[removido]' },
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
  retry: 'Tente de novo em $t(durations.{{unit}}).',
  durations: {
    second_one: '{{count}} segundo',
    second_other: '{{count}} segundos',
    minute_one: '{{count}} minuto',
    minute_other: '{{count}} minutos',
    hour_one: '{{count}} hora',
    hour_other: '{{count}} horas',
    day_one: '{{count}} dia',
    day_other: '{{count}} dias',
  },
} as const;
