export const preview = {
  description: 'Assistência técnica de eletrônicos: {{address}}. Veja os horários e agende online.',
  ratedDescription_one:
    '★ {{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} em {{count, number}} avaliação. Assistência técnica de eletrônicos: {{address}}. Veja os horários e agende online.',
  ratedDescription_other:
    '★ {{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} em {{count, number}} avaliações. Assistência técnica de eletrônicos: {{address}}. Veja os horários e agende online.',
  rating_one:
    '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} · {{count, number}} avaliação',
  rating_other:
    '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} · {{count, number}} avaliações',
  trade: 'Assistência técnica',
  action: 'Agende um reparo online',
  pictureAlt: '{{name}} no Mendlane',
} as const;
