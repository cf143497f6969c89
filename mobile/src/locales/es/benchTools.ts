export const assignee = {
  nobody: 'Sin asignar',
  former: 'Ya no está en el equipo',
  unknown: 'Asignada',
  title: '¿Quién se encarga?',
  you: '{{name}} (tú)',
  given: 'Asignada a {{name}}',
  removed: 'Quedó sin asignar',
};

export const parts = {
  waiting: 'Esperando piezas',
  help: 'Avisaremos al cliente, que verá la fecha.',
  label: 'Llegada de piezas',
  expected: 'Llegada: {{day}}',
  due: 'Piezas para el {{day}}',
  due_relative: 'Piezas para {{day}}',
  late: 'Faltan piezas desde el {{day}}',
  late_relative: 'Faltan piezas desde {{day}}',
  withdrawsReadyBy: 'Es posterior a la fecha prevista ({{day}}), que se retirará.',
  end: 'Terminar la espera',
  notice: {
    due: 'El taller espera recibirlas el {{day}}.',
    late: 'El taller esperaba recibirlas el {{day}}, pero aún no han llegado.',
  },
};

export const benchCard = {
  line: '{{name}} · {{reference}}',
  due: 'Para el {{day}}',
  due_relative: 'Para {{day}}',
  today: 'Hoy, {{time}}',
  unclaimed: 'Sin reclamar',
  since: {
    today: 'Desde las {{time}}',
    today_one: 'Desde la {{time}}',
    yesterday: 'Desde ayer',
    earlier: 'Desde el {{day}}',
  },
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  missed: 'Faltó a la cita',
  awaitingReply: 'Sin respuesta',
};

export const savedReplies = {
  title: 'Respuestas rápidas',
  help: 'Lo que sueles decir a los clientes, para todo tu equipo',
  besideButton: 'Mensaje',
  pick: 'Elige una para ponerla en tu mensaje.',
  empty: 'Aún no hay respuestas rápidas',
  emptyHelp: 'Guarda lo que sueles escribir y tenlo a un toque siempre que escribas a un cliente.',
  add: 'Nueva respuesta rápida',
  edit: 'Editar respuesta rápida',
  name: 'Nombre corto',
  nameHint: 'Solo lo ve tu equipo.',
  text: 'Respuesta',
  saved: 'Guardada para tu equipo',
  needsConnection: 'Necesitas conexión para cambiar las respuestas rápidas.',
  conflict: 'Alguien de tu equipo la cambió por esta. Si guardas, reemplazas su versión.',
  remove: {
    action: 'Eliminar esta respuesta',
    title: '¿Eliminar “{{title}}”?',
    help: 'Se elimina para todo tu equipo. Los mensajes enviados se conservan.',
    confirm: 'Eliminar',
    done: 'Respuesta rápida eliminada',
  },
};

export const reachPhone = {
  given: 'Me pueden llamar al {{phone}}',
  offer: 'Para que el taller te localice mientras no tienes tu teléfono.',
  first: 'El taller llama primero a este número.',
  title: 'Otro número para esta reparación',
  help: {
    customer:
      'El de casa, el del trabajo o el de alguien cercano. Solo lo recibe este taller, que llamará primero ahí.',
    staff: 'Por si el teléfono que está en el taller es el único que tiene.',
  },
  field: 'Otro número',
  hint: 'Déjalo vacío para quitarlo.',
  add: 'Añadir un número de contacto',
  change: 'Cambiar el otro número',
  callFirst: '{{phone}} · para esta reparación',
  callOwn: 'Llamar a su número habitual',
  takenBack: 'Por favor, no usen el otro número.',
  saved: 'Número guardado',
  removed: 'Número eliminado',
};

export const notifyLevel = {
  label: 'Qué correos recibir',
  all: 'Todas las novedades',
  needed: 'Solo si tengo que hacer algo',
  neededHelp: {
    customer: 'Preguntas, presupuestos, citas, recogida y mensajes sin leer',
    staff: 'Solicitudes, respuestas y mensajes sin leer, salvo que se encargue otra persona',
  },
};
