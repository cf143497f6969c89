import { shopReportSchema, type Period } from '@mendlane/domain';
import { request } from './client';
import { shopUrl } from './shops';

export const fetchReport = (shopId: string, period: Period) =>
  request(shopReportSchema, { url: `${shopUrl(shopId)}/report`, params: period });

export const reportFilePath = (shopId: string, { from, to }: Period): string =>
  `${shopUrl(shopId)}/report.csv?from=${from}&to=${to}`;
