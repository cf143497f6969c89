import { priceListSchema, pricePreviewSchema, type PriceEdit } from '@mendlane/domain';
import { FILE_TIMEOUT_MS, request } from './client';
import { shopUrl } from './shops';

export const pricesUrl = (shopId: string): string => `${shopUrl(shopId)}/prices`;

export const fetchPrices = (shopId: string) => request(priceListSchema, { url: pricesUrl(shopId) });

export const editPrices = (shopId: string, data: PriceEdit) =>
  request(priceListSchema, { method: 'PATCH', url: pricesUrl(shopId), data, repeatable: true });

/** The file's own bytes are sent, since only the server knows how to read them as text. */
export const previewPriceFile = (shopId: string, data: ArrayBuffer) =>
  request(pricePreviewSchema, {
    method: 'POST',
    url: `${pricesUrl(shopId)}/preview`,
    data,
    contentType: 'text/csv',
    timeout: FILE_TIMEOUT_MS,
    repeatable: true,
  });
