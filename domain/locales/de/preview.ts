export const preview = {
  description: 'Elektronikreparatur, {{address}}. Öffnungszeiten ansehen und online buchen.',
  ratedDescription_one:
    '★ {{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} aus {{count, number}} Bewertung. Elektronikreparatur, {{address}}. Öffnungszeiten ansehen und online buchen.',
  ratedDescription_other:
    '★ {{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} aus {{count, number}} Bewertungen. Elektronikreparatur, {{address}}. Öffnungszeiten ansehen und online buchen.',
  rating_one:
    '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} · {{count, number}} Bewertung',
  rating_other:
    '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} · {{count, number}} Bewertungen',
  trade: 'Elektronikreparatur',
  action: 'Reparatur online buchen',
  pictureAlt: '{{name}} auf Mendlane',
} as const;
