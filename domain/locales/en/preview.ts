export const preview = {
  description: 'Electronics repair at {{address}}. See opening hours and book online.',
  ratedDescription_one:
    '★ {{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} from {{count, number}} review. Electronics repair at {{address}}. See opening hours and book online.',
  ratedDescription_other:
    '★ {{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} from {{count, number}} reviews. Electronics repair at {{address}}. See opening hours and book online.',
  rating_one:
    '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} · {{count, number}} review',
  rating_other:
    '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} · {{count, number}} reviews',
  trade: 'Electronics repair',
  action: 'Book a repair online',
  pictureAlt: '{{name}} on Mendlane',
} as const;
