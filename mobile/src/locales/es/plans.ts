export const plans = {
  needsConnection: 'Necesitas conexión para hacer estos cambios.',
  note: { customer: 'Nota para el taller', staff: 'Nota para el cliente' },
  reschedule: {
    action: 'Cambiar cita',
    title: 'Elige una nueva cita',
    current: 'Cita actual: {{slot}}',
    slot: 'Nueva cita',
    choose: 'Elige una hora distinta.',
    done: 'Cita cambiada',
  },
  estimate: {
    set: 'Enviar un presupuesto',
    revise: 'Cambiar el presupuesto',
    help: 'El cliente lo aprueba o lo rechaza.',
    same: 'Ese es el presupuesto actual. Escribe otro importe.',
    confirm: 'Enviar presupuesto',
    done: 'El cliente ya tiene tu presupuesto',
  },
  readyBy: {
    set: 'Indicar fecha prevista',
    revise: 'Cambiar la fecha prevista',
    help: 'Dile al cliente cuándo estará listo.',
    label: 'Fecha prevista',
    brief: 'Previsto para el {{day}}',
    brief_relative: 'Previsto para {{day}}',
    wasDue: 'Era para el {{day}}',
    wasDue_relative: 'Era para {{day}}',
    today: 'Hoy',
    tomorrow: 'Mañana',
    inDays_one: 'En {{count}} día',
    inDays_other: 'En {{count}} días',
    remove: 'Quitar la fecha',
    done: 'Ya avisamos al cliente',
  },
};

export const visit = {
  stranded: {
    title: 'Hay que cambiar tu cita',
    text: '{{shop}} ha cambiado de horario y ya no abre a la hora de tu cita ({{slot}}).',
  },
  missed: {
    title: '¿No pudiste ir a tu cita?',
    text: 'La hora ya pasó ({{slot}}) y tu reserva sigue abierta. Si ya dejaste el dispositivo, envía un mensaje al taller.',
  },
  newTime: 'Elegir otra hora',
  needsConnection: 'Necesitas conexión para elegir una hora.',
  newAddress: 'El taller tiene nueva dirección',
  readyByPassed: 'La fecha prevista ({{day}}) ya no es válida',
};
