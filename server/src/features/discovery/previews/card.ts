import { createHash } from 'node:crypto';
import type { Shop } from '@mendlane/domain';
import type { TFunction } from 'i18next';

/** The size that chat apps and social networks show whole. */
export const CARD = { width: 1200, height: 630, type: 'image/jpeg' };

/** All that a shop's preview picture shows. */
export const cardOf = (
  t: TFunction,
  { name, addressText, rating, logoPath, photoPaths }: Shop,
) => ({
  name,
  address: addressText,
  logoPath,
  photoPath: photoPaths?.[0],
  trade: t('preview.trade'),
  rated: rating.average !== null,
  badge:
    rating.average === null
      ? t('preview.action')
      : t('preview.rating', { average: rating.average, count: rating.count }),
});

export type Card = ReturnType<typeof cardOf>;

/** Changes with the picture, since others keep one for as long as its address stays the same. */
export const versionOf = (card: Card): string =>
  createHash('sha256').update(JSON.stringify(card)).digest('base64url').slice(0, 22);
