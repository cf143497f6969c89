export const status = {
  submitted: 'Enviado',
  accepted: 'Aceptado',
  checked_in: 'Recibido',
  diagnosing: 'En diagnóstico',
  info_needed: 'Faltan datos',
  repairing: 'En reparación',
  ready: 'Listo',
  collected: 'Recogido',
  cancelled: 'Cancelado',
  declined: 'Rechazado',
} as const;

export const outcomes = {
  repaired: 'Reparado',
  not_repairable: 'No se pudo reparar',
  estimate_declined: 'Presupuesto rechazado',
  no_fault_found: 'Sin avería detectada',
  unknown: 'Otro resultado',
} as const;

export const eventKinds = {
  reschedule: 'Cita cambiada',
  estimate: 'Presupuesto enviado',
  ready_by: 'Fecha prevista',
  estimate_approved: 'Presupuesto aprobado',
  estimate_declined: 'Presupuesto rechazado',
  decision_withdrawn: 'Decisión retirada',
  address_changed: 'Nueva dirección del taller',
  drop_off_stranded: 'Hay que cambiar la cita',
  drop_off_restored: 'La cita se mantiene',
  shop_closed: 'El taller ha cerrado',
  payment: 'Pago anotado',
  refund: 'Reembolso anotado',
  payment_removed: 'Anotación de pago eliminada',
  intake_corrected: 'Recepción corregida',
  work_corrected: 'Trabajo o cargos corregidos',
  parts_awaited: 'Esperando piezas',
  parts_wait_ended: 'Ya no se esperan piezas',
  unknown: 'Reparación actualizada',
} as const;

export const eventDetails = { noShow: 'Consta que no se presentó' } as const;

export const chargeKinds = { part: 'Pieza', labour: 'Mano de obra' } as const;

export const messageKinds = {
  question: 'Pregunta',
  recorded_answer: 'Respuesta anotada por el taller',
  unreachable: 'No se pudo contactar',
  unknown: 'Mensaje',
} as const;

export const deviceKinds = {
  smartphone: 'Teléfono',
  tablet: 'Tablet',
  laptop: 'Portátil',
  desktop: 'PC de mesa',
  smartwatch: 'Reloj',
  console: 'Consola',
  macbook: 'MacBook',
  other: 'Otro',
  unknown: 'Otro tipo',
} as const;

export const services = {
  screen: 'Pantalla',
  battery: 'Batería',
  charging: 'Carga',
  power: 'Encendido',
  liquid: 'Daño por líquido',
  camera: 'Cámara',
  sound: 'Sonido',
  keyboard: 'Teclado',
  heat: 'Calentamiento',
  slow: 'Puesta a punto',
  picture: 'Salida de imagen',
  controller: 'Mando o control',
  games: 'Lector de juegos',
  buttons: 'Botones',
  data_recovery: 'Recuperación de datos',
  diagnosis: 'Diagnóstico',
  other: 'Otro',
  unknown: 'Otro servicio',
} as const;
