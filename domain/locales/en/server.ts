import { dataGuide } from './data-guide';
import { facts } from './facts';
import * as account from './mail/account';
import * as repairs from './mail/repairs';
import * as reviews from './mail/reviews';
import * as shop from './mail/shop';
import * as team from './mail/team';
import * as warranty from './mail/warranty';
import { otherNames } from './other-names';
import * as pages from './pages';
import * as pdf from './pdf';
import { priceFile } from './price-file';
import { preview } from './preview';
import * as print from './print';
import { shared } from './shared';
import * as sharedHistory from './shared-history';
import * as walkIns from './walk-ins';

export const server = {
  ...shared,
  ...account,
  ...repairs,
  ...reviews,
  ...shop,
  ...team,
  ...warranty,
  ...walkIns,
  ...pages,
  ...pdf,
  ...print,
  ...sharedHistory,
  dataGuide,
  facts,
  otherNames,
  preview,
  priceFile,
  language: 'en',
  // Months are named, so that a reader in any country reads them the same way.
  date: '{{date, datetime(day: numeric; month: short; year: numeric)}}',
  day: '{{date, datetime(weekday: short; day: numeric; month: short; year: numeric)}}',
  time: '{{time, datetime(timeStyle: short)}}',
  moment: '{{date}}, {{time}}',
  money: '{{amount, currency}}',
} as const;
