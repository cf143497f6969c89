import {
  DEVICE_KINDS,
  foldText,
  priceKey,
  SERVICES,
  squashModel,
  type DeviceKind,
  type Price,
} from '@mendlane/domain';
import { t } from 'i18next';

/** A price with what a long list needs of it, worked out once. */
export interface PriceRow {
  id: string;
  price: Price;
  order: string;
  words: string;
}

export interface PriceFilter {
  kind: DeviceKind | null;
  search: string;
}

/** By kind, then model with "iPhone 8" before "iPhone 13", then service. */
export function toPriceRow(price: Price): PriceRow {
  const { kind, service } = price;
  const model = price.model ?? '';
  return {
    id: priceKey(price),
    price,
    order:
      `${DEVICE_KINDS.indexOf(kind)}\n${foldText(model)}\n${SERVICES.indexOf(service)}`.replace(
        /\d+/g,
        (digits) => digits.padStart(6, '0'),
      ),
    words: `${squashModel(model)} ${squashModel(t(`services.${service}`))}`,
  };
}

export const inListOrder = <Row extends PriceRow>(rows: Row[]): Row[] =>
  [...rows].sort((a, b) => (a.order < b.order ? -1 : Number(a.order > b.order)));

export const toPriceRows = (prices: Price[]): PriceRow[] => inListOrder(prices.map(toPriceRow));

export function filterPriceRows<Row extends PriceRow>(rows: Row[], { kind, search }: PriceFilter) {
  const typed = search.split(/\s+/).map(squashModel);
  return rows.filter(
    ({ price, words }) =>
      (!kind || price.kind === kind) && typed.every((word) => words.includes(word)),
  );
}
