import { loadedPart } from '@/lib/lazyPart';
import { laterCode } from './laterCode';

export const laterPart = loadedPart(laterCode);
