import { shopSchema } from '@mendlane/domain';

export const SHOP_COLUMNS = shopSchema.keyof().options;

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
