import { ACTIVE } from './active';
import { HISTORY } from './history';
import { WORKLOAD } from './workload';

export const STORIES = [...HISTORY, ...ACTIVE, ...WORKLOAD];
