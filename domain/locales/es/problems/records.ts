export const records = {
  repair_open: 'Esta reparación sigue abierta. Envía un mensaje.',
  device_limit:
    'Has llegado al límite de {{count}} dispositivos guardados. Elimina uno para añadir otro.',
  addendum_limit: 'Cada parte puede añadir hasta {{count}} anexos a una ficha.',
  serial_change_limit:
    'El número de serie de un dispositivo con reparaciones se puede cambiar hasta {{count}} veces.',
  share_limit: 'Un dispositivo puede tener hasta {{count}} enlaces. Anula uno para crear otro.',
  added_repair_limit: 'Puedes añadir hasta {{count}} reparaciones a un dispositivo.',
  serial_check_limit: 'Demasiados números de serie que no coinciden. $t(retry)',
  not_in_history: 'Esa ficha no está en el historial de este dispositivo.',
  repair_date_range: 'Elige el día de la reparación: hoy o uno anterior.',
  repair_services_needed: 'Elige qué se reparó.',
  kind_needed: 'Elige un tipo de dispositivo.',
  brand_needed: 'Escribe la marca.',
  model_needed: 'Escribe el modelo.',
  addendum_needed: 'Escribe tu anexo.',
  only_customers_save: 'Solo una cuenta de cliente puede guardar un dispositivo.',
  no_record_yet: 'Esta reparación sigue abierta. Su ficha se podrá exportar cuando se cierre.',
  no_receipt_yet: 'El recibo estará listo cuando se recoja el dispositivo.',
  no_receipt: 'No se emitió ningún recibo por esta reparación.',
} as const;
