import {
  addsTax,
  brandKey,
  deviceName,
  modelKey,
  type DeviceNeed,
  type Need,
  type NeedPrice,
  type Shop,
} from '@mendlane/domain';
import { t } from 'i18next';
import { formatPrice } from '@/lib/money';
import { formatMinutes } from '@/lib/shop/priceWords';

/** The same for every way of writing one need. */
export function needKey({ kind, service, brand, model = '' }: DeviceNeed): string {
  const name = brand ? deviceName({ brand, model }) : model;
  return [kind, service, modelKey(name), brandKey(name)].join(' ');
}

/** "iPhone 13 · Screen" */
export function describeNeed({ kind, service, model }: Need): string {
  const device = model ?? (kind && t(`deviceKinds.${kind}`));
  const work = service && t(`services.${service}`);
  return device && work ? t('need.name', { device, service: work }) : (device ?? work ?? '');
}

/** What a price is for, where the need has not said so. */
export function describePriced({ model, kind }: NeedPrice, need: Need): string | undefined {
  if (need.model) return undefined;
  return model ?? (need.kind ? undefined : t(`deviceKinds.${kind}`));
}

export const describeUsualTime = ({ minutes }: NeedPrice): string | undefined =>
  minutes === null ? undefined : t('need.usualTime', { time: formatMinutes(minutes) });

/** "from $119 + tax" */
export const describeShownPrice = (
  { fromMinor, plusTax }: { fromMinor: number; plusTax: boolean },
  currency: string,
): string =>
  t(plusTax ? 'need.fromPlusTax' : 'need.from', { price: formatPrice(fromMinor, currency) });

export const describeShopPrice = ({ fromMinor }: NeedPrice, shop: Shop): string =>
  describeShownPrice({ fromMinor, plusTax: addsTax(shop) }, shop.currency);
