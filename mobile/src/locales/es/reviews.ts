export const rating = {
  number: '{{value, number}}',
  count: '({{value, number}})',
  none: 'Aún sin reseñas',
  reviews_one: '{{count, number}} reseña',
  reviews_other: '{{count, number}} reseñas',
  spoken_one: 'Valoración de {{average}} sobre 5, según {{count, number}} reseña',
  spoken_other: 'Valoración de {{average}} sobre 5, según {{count, number}} reseñas',
  stars_one: '{{count}} estrella',
  stars_other: '{{count}} estrellas',
};

export const reviews = {
  title: 'Reseñas',
  all: 'Todas las reseñas',
  none: 'Nadie ha valorado este taller todavía',
  noneWith_one: 'No hay reseñas de {{count}} estrella',
  noneWith_other: 'No hay reseñas de {{count}} estrellas',
  earned: 'Solo pueden escribir una reseña los clientes que ya recogieron su dispositivo.',
  counted:
    'Cada reseña es de una reparación ya recogida. Para la valoración cuenta la última de cada cliente.',
  anyStars: 'Todas',
  spread_one: '{{count, number}} reseña da {{stars}} de 5',
  spread_other: '{{count, number}} reseñas dan {{stars}} de 5',
  unnamed: 'Un cliente',
  edited: 'Editada',
  reply: 'Respuesta del taller',
  loadFailed: 'No se pudieron cargar las reseñas',
  retry: 'Cargar reseñas',
  moreFailed: 'No se pudieron cargar más reseñas',
};

export const reviewRequest = {
  help: 'Valora la reparación que recogiste el {{date}}.',
  decline: 'No, gracias',
};

export const reviewForm = {
  title: 'Valora tu reparación',
  write: 'Escribir una reseña',
  writeHelp: 'Ayuda a otros a elegir taller',
  question: '¿Qué tal te fue con {{shop}}?',
  public: {
    title: 'Tu reseña es pública',
    text: 'Cualquiera puede ver tus estrellas, tu comentario, tu nombre ({{name}}), el mes, el tipo de dispositivo y el servicio. El taller también ve de qué reparación se trata.',
  },
  stars: 'Tu valoración',
  meanings: {
    stars1: 'Muy mal',
    stars2: 'Mal',
    stars3: 'Aceptable',
    stars4: 'Bien',
    stars5: 'Excelente',
  },
  own: 'Tu reseña',
  example: 'El trabajo, el precio, la espera…',
  hint: 'Podrás editarla o eliminarla desde la ficha de servicio.',
  post: 'Publicar reseña',
  posted: 'Gracias por tu reseña',
  edit: 'Editar o eliminar',
  hidden: 'Mendlane ocultó esta reseña, así que no se muestra ni cuenta.',
  refused: 'Esta reparación no se puede valorar.',
  openRepair: 'Ver la reparación',
  remove: {
    open: 'Eliminar reseña',
    title: '¿Eliminar tu reseña?',
    text_one:
      'Si tiene respuesta, también se elimina. Solo podrás escribir otra en el plazo de {{count}} día desde la recogida.',
    text_other:
      'Si tiene respuesta, también se elimina. Solo podrás escribir otra en el plazo de {{count}} días desde la recogida.',
    confirm: 'Eliminar',
    done: 'Reseña eliminada',
  },
};

export const receivedReviews = {
  emptyHelp: 'Pedimos una a cada cliente cuando recoge su dispositivo.',
  ofRecord: 'Reseña del cliente',
  record: 'Ficha',
  new: 'Nueva',
  unread_one: '{{count, number}} reseña nueva',
  unread_other: '{{count, number}} reseñas nuevas',
  state: {
    waiting: 'Denunciada. Seguirá visible hasta que Mendlane decida.',
    settled: 'Mendlane leyó tu denuncia y mantuvo la reseña.',
    hidden: 'Mendlane la ocultó. No se muestra ni cuenta.',
    unknown: 'Denunciada',
  },
};

export const reviewReply = {
  open: 'Responder',
  edit: 'Editar respuesta',
  title: 'Responder en público',
  help: 'Tu taller puede dar una sola respuesta, que aparece bajo la reseña. No incluyas datos privados del cliente.',
  field: 'Tu respuesta',
  post: 'Publicar respuesta',
  replace: 'Reemplazar respuesta',
  posted: 'Respuesta publicada',
  remove: {
    open: 'Eliminar respuesta',
    title: '¿Eliminar la respuesta de tu taller?',
    text: 'La reseña se mantiene.',
    confirm: 'Eliminar',
    done: 'Respuesta eliminada',
  },
};

export const reviewReport = {
  open: 'Denunciar',
  title: 'Denunciar esta reseña',
  help: 'Mendlane la leerá y podrá ocultarla. Una valoración baja no es motivo suficiente.',
  reason: 'Motivo',
  reasons: {
    abusive: 'Es ofensiva o incita al odio',
    personal_details: 'Revela datos privados de alguien',
    off_topic: 'Es spam o no trata de esta reparación',
    other: 'Otro motivo',
  },
  note: '¿Qué debemos saber?',
  send: 'Enviar denuncia',
  sent: 'Denuncia enviada',
  withdraw: {
    open: 'Retirar denuncia',
    title: '¿Retirar tu denuncia?',
    text: 'Mendlane no revisará esta reseña.',
    confirm: 'Retirar',
    done: 'Denuncia retirada',
  },
};
