import {
  shopPageSchema,
  shopSchema,
  type NewShop,
  type ShopChange,
  type ShopQuery,
} from '@mendlane/domain';
import { request } from './client';

const shopUrl = (id: string) => `/shops/${encodeURIComponent(id)}`;

export const fetchShops = (params: Partial<ShopQuery>, signal: AbortSignal) =>
  request(shopPageSchema, { url: '/shops', params, signal });

export const fetchShop = (id: string) => request(shopSchema, { url: shopUrl(id) });

export const createShop = (data: NewShop) =>
  request(shopSchema, { method: 'POST', url: '/shops', data });

export const changeShop = (id: string, data: ShopChange) =>
  request(shopSchema, { method: 'PATCH', url: shopUrl(id), data });
