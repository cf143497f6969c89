const toOwner = {
  eyebrow: '{{shop}}',
  button: 'Ir a tu taller',
  footnote:
    'Recibes este correo porque {{shop}} es tu taller. ¿Tienes dudas? Escribe a {{support}}.',
} as const;

export const approvalMail = {
  review: {
    subject: 'Nuevo taller por revisar · {{shop}}',
    heading: 'Hay un nuevo taller en espera',
    body: "Los clientes no lo verán hasta que lo apruebes en la consola de la base de datos: update shops set approved = true where id = '{{shopId}}';",
    footnote:
      'Los datos están tal como los escribió el propietario; solo el correo está verificado. Se le avisará en cuanto lo apruebes.',
  },
  approved: {
    ...toOwner,
    subject: 'Tu taller está aprobado',
    heading: 'Ya puedes recibir reservas',
    body: 'Los clientes ya pueden encontrar {{shop}} en Mendlane y reservar reparaciones. Sus solicitudes aparecerán en tu Bandeja.',
  },
  turnedDown: {
    ...toOwner,
    subject: 'Tu taller no ha sido aprobado',
    heading: 'No podemos publicar tu taller',
    body: 'Hemos revisado {{shop}} y no lo hemos aprobado, así que los clientes no pueden encontrarlo ni reservar. Para saber el motivo o pedir otra revisión, escribe a {{support}}.',
  },
  suspended: {
    ...toOwner,
    subject: 'Tu taller ya no aparece en Mendlane',
    heading: 'Aprobación retirada',
    body: 'Los clientes ya no pueden encontrar {{shop}} ni reservar nuevas reparaciones. Las abiertas siguen su curso y conservas tus fichas. Para saber el motivo o volver a aparecer, escribe a {{support}}.',
  },
} as const;
