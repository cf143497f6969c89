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
  erased: { name: '削除済みアカウント', contact: '消去済みの依頼者', text: '［削除済み］' },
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
  retry: '$t(durations.{{unit}})後にもう一度お試しください。',
  durations: {
    second_other: '{{count}}秒',
    minute_other: '{{count}}分',
    hour_other: '{{count}}時間',
    day_other: '{{count}}日',
  },
} as const;
