import i18next from 'i18next';
import { lazyPart } from '@/lib/lazyPart';
import { loadSharedCode } from '@/platform/laterFiles';
import type { PartCode } from './partCode';

/** A part downloads beside the code that the two share, and none of it runs until both have come. */
const partFrom = <Code extends PartCode>(download: () => Promise<() => Code>) =>
  lazyPart(async () => {
    const [, run] = await Promise.all([loadSharedCode(), download()]);
    const code = run();
    i18next.addResourceBundle('en', 'translation', code.en, false, true, { skipCopy: true });
    return code;
  });

export const laterPart = partFrom(async () => (await import('./laterCode')).laterCode);
export const staffPart = partFrom(async () => (await import('./staffCode')).staffCode);
