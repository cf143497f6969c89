import { editableMoney, type Price, type Shop } from '@mendlane/domain';
import { stringify } from 'csv-stringify/sync';
import type { TFunction } from 'i18next';
import { guardFormula } from '../../../../csv-formulas';
import { regionOf } from './region';

/** With the marks that a spreadsheet in the shop's country expects, so that it opens in columns. */
export function writePriceFile(
  t: TFunction,
  prices: Price[],
  { country, currency }: Pick<Shop, 'country' | 'currency'>,
): string {
  const { mark } = regionOf(country);
  const { kind, service, model, minutes } = t('priceFile.columns', { returnObjects: true });
  const price = t('priceFile.priceHeading', { currency });
  const kinds = t('deviceKinds', { returnObjects: true });
  const services = t('services', { returnObjects: true });
  const rows = prices.map((row) => [
    kinds[row.kind],
    services[row.service],
    guardFormula(row.model ?? ''),
    editableMoney(row.fromMinor, currency, mark),
    row.minutes,
  ]);
  return stringify([[kind[0], service[0], model[0], price, minutes[0]], ...rows], {
    bom: true,
    record_delimiter: 'windows',
    delimiter: mark === ',' ? ';' : ',',
    quoted_match: /;|,(?!\d+$)/,
  });
}
