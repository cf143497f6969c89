import type { NewShop } from '@mendlane/domain';

const included = (label: string, percent: number) => ({
  tax: { label, percent, included: true, appliesTo: 'all' as const },
});

/** By a city's time zone. The tax numbers are all zeros, which no office gives out. */
export const TAXES: Partial<Record<string, Pick<NewShop, 'tax' | 'taxNumber'>>> = {
  'America/New_York': {
    tax: { label: 'Sales tax', percent: 8.875, included: false, appliesTo: 'all' },
    taxNumber: 'EIN 00-0000000',
  },
  'America/Los_Angeles': {
    tax: { label: 'Sales tax', percent: 8.625, included: false, appliesTo: 'parts' },
  },
  'Europe/London': { ...included('VAT', 20), taxNumber: 'GB 000 0000 00' },
  'Europe/Berlin': included('MwSt.', 19),
  'Asia/Kolkata': included('GST', 18),
  'Asia/Tokyo': included('消費税', 10),
  'Australia/Sydney': included('GST', 10),
};
