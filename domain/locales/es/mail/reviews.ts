export const reviewMail = {
  request: {
    text: '¿Qué tal te fue con {{shop}}? Tu reseña ayuda a otros a elegir.',
    label: 'Escribir una reseña',
  },
  written: {
    heading: 'Nueva reseña',
    body: '{{customer}} ha valorado la reparación de su {{device}}. Tu taller puede responder en público.',
    button: 'Leer y responder',
  },
  stars: '{{name}}, {{stars}} de 5',
  replied: {
    heading: 'Una respuesta a tu reseña',
    body: '{{shop}} ha respondido a tu reseña. Cualquiera puede leer la reseña y la respuesta en su página.',
    button: 'Ver tu reseña',
  },
} as const;
