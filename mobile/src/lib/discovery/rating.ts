import type { Rating } from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';

const inRegion = (value: number, digits: number) => ({
  value,
  formatParams: {
    value: { locale: region.locale, minimumFractionDigits: digits, maximumFractionDigits: digits },
  },
});

/** "4.8" */
export const formatAverage = (average: number): string => t('rating.number', inRegion(average, 1));

export const formatCount = (count: number): string => t('rating.number', inRegion(count, 0));

/** "(126)" */
export const formatRatingCount = (count: number): string => t('rating.count', inRegion(count, 0));

/** A rating as a screen reader says it. */
export const describeRating = ({ average, count }: Rating): string =>
  average === null
    ? t('rating.none')
    : t('rating.spoken', { average: formatAverage(average), count });
