import {
  foundShopSchema,
  geocodingSchema,
  listedModelSchema,
  pageOf,
  pinSchema,
  servedTownSchema,
  shopPageSchema,
  shopSchema,
  suggestionsSchema,
  type DeviceNeed,
  type GeocodeQuery,
  type ModelQuery,
  type NewShop,
  type PinQuery,
  type ServedTownQuery,
  type ShopChange,
  type ShopQuery,
  type SuggestionQuery,
} from '@mendlane/domain';
import i18next from 'i18next';
import { region } from '@/platform/region';
import { request } from './client';

const townsSchema = pageOf(servedTownSchema);
const modelsSchema = pageOf(listedModelSchema);
const pinsSchema = pageOf(pinSchema).pick({ items: true });
export const shopUrl = (id: string) => `/shops/${encodeURIComponent(id)}`;

const withCountry = (params: object) => ({ ...params, country: region.country });

export const fetchShops = (params: Partial<ShopQuery>, signal: AbortSignal) =>
  request(shopPageSchema, { url: '/shops', params, signal });

export const fetchPins = async (params: PinQuery, signal: AbortSignal) =>
  (await request(pinsSchema, { url: '/shops/map', params, signal })).items;

export const fetchSuggestions = (params: SuggestionQuery, signal: AbortSignal) =>
  request(suggestionsSchema, {
    url: '/suggestions',
    params: withCountry({ ...params, language: i18next.language }),
    signal,
  });

export async function fetchListedModels(params: ModelQuery, signal: AbortSignal) {
  const { items } = await request(modelsSchema, { url: '/models', params, signal });
  return items.map(({ model }) => model);
}

export const fetchServedTowns = (params: ServedTownQuery, signal: AbortSignal) =>
  request(townsSchema, { url: '/towns', params: withCountry(params), signal });

export const fetchShop = (id: string) => request(shopSchema, { url: shopUrl(id) });

export const fetchPricedShop = (id: string, params: DeviceNeed) =>
  request(foundShopSchema, { url: shopUrl(id), params });

export const fetchShopOfRepair = (repairId: string) =>
  request(shopSchema, { url: `/repairs/${encodeURIComponent(repairId)}/shop` });

export const createShop = (data: NewShop) =>
  request(shopSchema, { method: 'POST', url: '/shops', data });

export const changeShop = (id: string, data: ShopChange) =>
  request(shopSchema, { method: 'PATCH', url: shopUrl(id), data });

export const fetchGeocoding = (params: GeocodeQuery) =>
  request(geocodingSchema, { url: '/geocode', params });
