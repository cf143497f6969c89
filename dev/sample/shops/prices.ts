import {
  currencyDecimals,
  type DeviceKind,
  type Price,
  type Service,
  type Shop,
} from '@mendlane/domain';
import { scatter } from '../photos/scenes';

const DAY = 24 * 60;

type Offers = Partial<Record<Service, [dollars: number, minutes?: number]>>;
const both = (screen: number, battery: number, minutes: number): Offers => ({
  screen: [screen, minutes],
  battery: [battery, (minutes * 2) / 3],
});

/** What an independent shop in New York might ask, by model. The empty name is any model. */
const USUAL: Record<DeviceKind, Record<string, Offers>> = {
  smartphone: {
    '': { battery: [69, 45], charging: [69, 60], camera: [89, 60], liquid: [99, 2 * DAY] },
    'iPhone 11': both(89, 59, 45),
    'iPhone 12': both(109, 65, 45),
    'iPhone 13': both(119, 69, 45),
    'iPhone 13 Pro': both(169, 69, 45),
    'iPhone 14': both(149, 79, 45),
    'iPhone 15': both(179, 85, 45),
    'iPhone 15 Pro': both(239, 89, 45),
    'Galaxy A54': both(129, 65, 90),
    'Galaxy S23': both(199, 79, 90),
    'Galaxy S23 Ultra': both(289, 85, 90),
    'Pixel 7': both(149, 75, 90),
    'Pixel 8': both(179, 79, 90),
  },
  tablet: {
    '': { screen: [129, DAY], charging: [89, 120], buttons: [69, 90] },
    'iPad 9': both(109, 99, 180),
    'iPad Air 5': both(229, 119, 180),
    'iPad Pro 11': both(299, 139, 180),
  },
  laptop: {
    '': { screen: [159, DAY], keyboard: [119, DAY], heat: [79, 120], diagnosis: [39, DAY] },
    'Dell XPS 13': both(279, 129, 180),
    'ThinkPad X1 Carbon': both(239, 139, 90),
    'HP Pavilion 15': both(149, 99, 90),
  },
  desktop: { '': { power: [99, DAY], slow: [79, 180], data_recovery: [199, 3 * DAY] } },
  smartwatch: {
    '': { battery: [69, 90] },
    'Apple Watch Series 8': both(169, 79, 180),
    'Galaxy Watch 5': both(139, 69, 180),
  },
  console: {
    '': { heat: [69, 120], controller: [35, 45] },
    'PlayStation 5': { picture: [119, 2 * DAY], games: [139, 2 * DAY], power: [149, 3 * DAY] },
    'Xbox Series X': { picture: [119, 2 * DAY], power: [139, 3 * DAY] },
    'Nintendo Switch': { screen: [99, 120], charging: [89, DAY], controller: [29, 30] },
  },
  macbook: {
    '': { keyboard: [229, 2 * DAY], liquid: [299, 4 * DAY], diagnosis: [49, DAY] },
    'MacBook Air M1': both(349, 149, 180),
    'MacBook Air M2': both(429, 169, 180),
    'MacBook Pro 14': both(599, 199, 180),
  },
  other: { '': { diagnosis: [29, DAY] } },
};

/** What a dollar's worth of repair costs there, and the step by which prices go. */
const LOCAL: Partial<Record<string, [rate: number, step: number]>> = {
  GBP: [0.8, 5],
  EUR: [0.95, 5],
  AUD: [1.45, 10],
  BRL: [4.6, 10],
  INR: [48, 100],
  JPY: [125, 100],
};

/** Shop 0 asks the usual prices. Each other is cheaper or dearer, and leaves some repairs out. */
export function samplePrices({ currency, deviceKinds }: Shop, seed: number): Price[] {
  const [rate, step] = LOCAL[currency] ?? [1, 5];
  const prices = deviceKinds.flatMap((kind) =>
    Object.entries(USUAL[kind]).flatMap(([model, offers]) =>
      Object.entries(offers).map(([service, [dollars, minutes = null]]) => {
        const level = seed === 0 ? 1 : 0.82 + 0.36 * scatter(seed) + 0.06 * scatter(seed + dollars);
        const round = Math.round((dollars * rate * level) / step) * step;
        const fromMinor =
          (currency === 'JPY' ? round : round - 1) * 10 ** currencyDecimals(currency);
        return { kind, service: service as Service, model: model || null, fromMinor, minutes };
      }),
    ),
  );
  return prices.filter(
    ({ model }, row) => seed === 0 || model === 'iPhone 13' || scatter(seed * 101 + row) > 0.2,
  );
}
