import { shopSchema } from '@mendlane/domain';

/** What anyone may read. A sole trader's tax number can be a personal one. */
export const SHOP_COLUMNS = shopSchema
  .omit({ taxNumber: true, terms: true, language: true })
  .keyof().options;

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
