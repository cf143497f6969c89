import type { Period } from '@mendlane/domain';
import { parse } from 'csv-parse/sync';
import type { Person, TestServer } from './server';

export const reportUrl = (shopId: string, { from, to }: Period, ending = '') =>
  `/shops/${shopId}/report${ending}?from=${from}&to=${to}`;

export async function readCsv(server: TestServer, { token }: Person, url: string) {
  const { body } = await server.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
  return parse<Record<string, string>>(body, { bom: true, columns: true });
}
