import { lazyPart } from '@/lib/lazyPart';

export const laterPart = lazyPart(async () => (await import('./laterCode')).laterCode);
