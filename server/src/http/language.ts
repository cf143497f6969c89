import { chooseLanguage, type Language } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { translator } from '../i18n';
import type { Reply, Request } from './types';

/** More than any browser sends. */
const MOST_RANGES = 20;

export function acceptedLanguage({ headers }: Pick<Request, 'headers'>): Language {
  const ranges = (headers['accept-language'] ?? '').split(',', MOST_RANGES).map((range) => {
    const [tag = '', weight = 'q=1'] = range.split(';').map((part) => part.trim());
    return { tag: tag === '*' ? 'en' : tag, quality: Number(weight.slice('q='.length)) };
  });
  const wanted = ranges.filter(({ quality }) => quality > 0).sort((a, b) => b.quality - a.quality);
  return chooseLanguage(wanted.map(({ tag }) => tag));
}

/** Words an answer as its request asks, and tells caches that it does. */
export function translatorFor(reply: Reply): TFunction {
  const earlier = String(reply.getHeader('vary') ?? '').split(', ');
  reply.header('vary', [...new Set([...earlier, 'accept-language'])].filter(Boolean).join(', '));
  return translator(acceptedLanguage(reply.request));
}
