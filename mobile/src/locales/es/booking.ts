export const slots = {
  anyTime: 'Cualquier hora',
  shopTime: 'Hora del taller',
  inShopTime: '{{time}} (hora del taller)',
  chosen: 'Elegiste: {{slot}}',
  chosenAny: 'Elegiste: cualquier día y hora',
  chosenNone: 'Falta elegir la hora',
  days: 'Día',
  times: 'Hora',
  calendar: 'Elegir fecha',
  jump: 'Ir a un día',
  noneThatDay: 'Ese día no hay citas. Elige otro.',
  none: 'El taller no abre en las próximas dos semanas.',
};

export const booking = {
  title: 'Reservar reparación',
  limitKept: 'Esta solicitud no se envió. Lo que escribiste queda guardado para después.',
  limitAction: 'Ver mis reparaciones',
  suspended: {
    title: 'Tu cuenta no puede hacer nuevas reservas',
    text: 'Tus reparaciones abiertas siguen su curso y conservas tus fichas. Si crees que es un error, escríbenos.',
    reason: 'Motivo',
    subject: 'Sobre mi cuenta suspendida',
  },
  gone: {
    title: 'Este taller ya no puede aceptar esta reserva',
    text: 'Elige otro taller sin perder lo que ya escribiste.',
    action: 'Buscar otro taller',
  },
  device: {
    removed:
      'Eliminaste este dispositivo. Si reservas con estos datos, volverá a Mis dispositivos.',
    question: '¿Qué dispositivo es?',
    saved: 'Tus dispositivos',
    showAll: 'Ver los {{total}} dispositivos',
    another: 'Otro dispositivo',
    anotherHelp: 'Lo guardaremos para la próxima vez.',
    notRepaired: 'Este taller no repara este tipo',
    kind: 'Tipo de dispositivo',
    kindsNotTaken: '{{shop}} no repara los tipos que aparecen en gris.',
    brand: 'Marca',
    model: 'Modelo',
    serial: 'Número de serie',
    serialHint: 'Vincula la ficha de servicio a este dispositivo en concreto.',
  },
  issue: {
    question: '¿Qué le pasa?',
    label: 'Describe el problema',
    example: '¿Qué ocurre y desde cuándo?',
    slot: 'Cita para llevarlo',
    needed: 'Describe el problema arriba para continuar.',
    slotGone:
      'Esa cita ({{slot}}) ya no está disponible. Elige otra o continúa con “Cualquier hora”.',
  },
  duplicate: {
    title: 'Este dispositivo ya tiene reserva',
    help: 'Reserva de nuevo solo si es otro dispositivo u otro trabajo.',
    confirm: 'Reservar igualmente',
  },
  duplicateUnsent: {
    title: 'Tienes una solicitud sin enviar para este dispositivo',
    help: 'Esta ocupará su lugar.',
    confirm: 'Reemplazar',
  },
  review: {
    question: '¿Está todo bien?',
    shop: 'Taller',
    device: 'Dispositivo',
    issue: 'Problema',
    next: 'El taller confirmará la cita. Reservar es gratis y puedes cancelar mientras no hayas dejado el dispositivo.',
    signInNext: 'Después de tocar “Enviar”, confirmarás tu correo con un código de un solo uso.',
    submit: 'Enviar',
  },
};

export const follows = {
  again: 'Nueva reserva a partir de {{reference}}',
  warranty: 'Por la garantía de {{reference}}',
  unknown: 'Continuación de {{reference}}',
  drop: 'Quitar el vínculo con esta ficha',
  open: 'Abrir la ficha anterior',
  elsewhere: 'Esa ficha es de otro taller',
};

export const queued = {
  title: 'Tu solicitud',
  pending: 'Pendiente',
  waiting: 'Se enviará cuando tengas conexión',
  waitingForServer: 'Se enviará en cuanto Mendlane responda',
  sending: 'Enviando al taller…',
  kept: 'Está guardada en este dispositivo y se envía mientras tengas la app abierta.',
  refused: 'No se envió',
  refusedHelp: 'El taller no ha visto esta solicitud. Edítala y envíala de nuevo, o descártala.',
  discard: 'Descartar',
  discardQuestion: '¿Descartar esta solicitud?',
  discardHelp: 'Su descripción y sus fotos se eliminan de este dispositivo.',
  tooLate: 'Esa solicitud ya está en camino.',
  late: {
    told: 'El taller ya la tenía. Tus cambios se envían como mensaje.',
    opening: 'He cambiado mi solicitud:',
    device: 'Dispositivo: {{device}}',
    slot: 'Cita preferida: {{slot}}',
  },
};
