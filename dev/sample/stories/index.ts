import { REVIEWED } from '../reviews';
import { ACTIVE } from './active';
import { HISTORY } from './history';
import { OLDER_HISTORY } from './older-history';
import { SHOP_RECORDS } from './shop-records';
import { WORKLOAD } from './workload';

export const STORIES = [
  ...OLDER_HISTORY,
  ...HISTORY,
  ...ACTIVE,
  ...SHOP_RECORDS,
  ...REVIEWED,
  ...WORKLOAD,
];
