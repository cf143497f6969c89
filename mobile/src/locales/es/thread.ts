export const thread = {
  title: 'Mensajes',
  empty: {
    customer: 'Aún no hay mensajes. Pregunta al taller lo que quieras sobre esta reparación.',
    staff: 'Aún no hay mensajes. Lo que escribas aquí le llega al cliente.',
    unconfirmed: 'No había mensajes en la última consulta.',
  },
  compose: { customer: 'Escribe al taller', staff: 'Escribe al cliente' },
  send: 'Enviar',
  earlier: 'Ver mensajes anteriores',
  marks: { pending: 'Pendiente', refused: 'No se envió', sent: 'Enviado', read: 'Leído' },
  discard: 'Descartar',
  discardQuestion: '¿Descartar este mensaje?',
  discardHelp: 'Nunca se envió y no se podrá recuperar.',
  keep: 'Conservar',
};

export const unsent = {
  refused: {
    booking: 'Tu reserva en {{name}} no se envió',
    message: 'Tu mensaje sobre {{name}} no se envió',
    closedRepair: 'Tu mensaje sobre una reparación cerrada no se envió',
  },
  bookings_one: '{{count}} reserva sin enviar',
  bookings_other: '{{count}} reservas sin enviar',
  messages_one: '{{count}} mensaje sin enviar',
  messages_other: '{{count}} mensajes sin enviar',
  lostAtSignOut_one: 'Si cierras sesión, se elimina para siempre.',
  lostAtSignOut_other: 'Si cierras sesión, se eliminan para siempre.',
};
