export const rating = {
  average: '{{value, number}}',
  count: '({{value, number}})',
  none: 'No reviews yet',
  reviews_one: '{{count, number}} review',
  reviews_other: '{{count, number}} reviews',
  spoken_one: 'Rated {{average}} out of 5, from {{count, number}} review',
  spoken_other: 'Rated {{average}} out of 5, from {{count, number}} reviews',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
};
