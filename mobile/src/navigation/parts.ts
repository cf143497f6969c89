import { loadedPart } from '@/lib/lazyPart';
import { laterCode } from './laterCode';
import { staffCode } from './staffCode';

export const laterPart = loadedPart(laterCode());
export const staffPart = loadedPart(staffCode());
