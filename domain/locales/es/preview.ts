export const preview = {
  description: 'Reparación de electrónica en {{address}}. Consulta el horario y reserva en línea.',
  ratedDescription_one:
    '★ {{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} según {{count, number}} reseña. Reparación de electrónica en {{address}}. Consulta el horario y reserva en línea.',
  ratedDescription_other:
    '★ {{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} según {{count, number}} reseñas. Reparación de electrónica en {{address}}. Consulta el horario y reserva en línea.',
  rating_one:
    '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} · {{count, number}} reseña',
  rating_other:
    '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} · {{count, number}} reseñas',
  trade: 'Reparación de electrónica',
  action: 'Reserva tu reparación',
  pictureAlt: '{{name}} en Mendlane',
} as const;
