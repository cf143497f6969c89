import { addsTax, DAY_MINUTES, type Price, type Shop } from '@mendlane/domain';
import { t } from 'i18next';
import { formatPrice } from '@/lib/money';

/** "45 min", "1 h 30 min" or "2 days". */
export function formatMinutes(total: number): string {
  if (total >= DAY_MINUTES) return t('durations.day', { count: Math.ceil(total / DAY_MINUTES) });
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('prices.time.minutes', { minutes });
  return t(minutes === 0 ? 'prices.time.hours' : 'prices.time.both', { hours, minutes });
}

/** What goes beside a shop's prices where tax is added on top. */
export function describeAddedTax({ tax }: Pick<Shop, 'tax'>): string | undefined {
  if (!tax || !addsTax({ tax })) return undefined;
  const { label } = tax;
  return t(tax.appliesTo === 'parts' ? 'prices.beforeTaxOnParts' : 'prices.beforeTax', { label });
}

export const modelName = ({ model }: Price): string => model ?? t('prices.anyModel');

/** "iPhone 13 · 45 min" */
export const describeModelAndTime = (price: Price): string =>
  price.minutes === null
    ? modelName(price)
    : t('prices.modelAndTime', { model: modelName(price), time: formatMinutes(price.minutes) });

/** "Screen, iPhone 13", or with no model "Screen, Phone". */
export const priceName = ({ kind, service, model }: Price): string =>
  t('prices.name', {
    service: t(`services.${service}`),
    device: model ?? t(`deviceKinds.${kind}`),
  });

/** "$119 · 45 min" */
export function describeOffer({ fromMinor, minutes }: Price, currency: string): string {
  const price = formatPrice(fromMinor, currency);
  return minutes === null
    ? price
    : t('prices.priceAndTime', { price, time: formatMinutes(minutes) });
}
