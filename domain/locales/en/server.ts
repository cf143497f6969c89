import { facts } from './facts';
import * as pdf from './pdf';
import { shared } from './shared';

export const server = {
  ...shared,
  ...pdf,
  facts,
  language: 'en',
  // Months are named, so that a reader in any country reads them the same way.
  date: '{{date, datetime(day: numeric)}} {{date, datetime(month: short; year: numeric)}}',
  day: '{{date, datetime(weekday: short)}} $t(date)',
  moment: '{{date}}, {{time}}',
} as const;
