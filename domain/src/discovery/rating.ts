import * as z from 'zod';

export const STARS = [1, 2, 3, 4, 5] as const;

export const ratingSchema = z.object({
  average: z
    .number()
    .nullable()
    .describe('Of each customer’s latest review, to two decimals; null with none'),
  count: z.int().describe('How many customers have reviewed the shop'),
});
export type Rating = z.infer<typeof ratingSchema>;

const NO_RATING: Rating = { average: null, count: 0 };

/** Shops that 0.1.0 saved have no rating. */
export const ratingOf = (shop: { rating?: Rating }): Rating => shop.rating ?? NO_RATING;

const ASSUMED = { count: 5, hundredths: 350 };

/**
 * What Best rated sorts by, highest first. Every shop starts as if it had a few middling reviews,
 * which its own soon outweigh. One with none scores 0. It is whole, so Postgres gets the very same.
 */
export function ratingScore({ average, count }: Rating): number {
  if (average === null) return 0;
  const hundredths = Math.round(average * 100) * count + ASSUMED.hundredths * ASSUMED.count;
  return Math.floor((hundredths * 100) / (count + ASSUMED.count));
}
