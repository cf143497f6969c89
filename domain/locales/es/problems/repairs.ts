export const repairs = {
  move_not_allowed: 'Ese paso no es posible en el estado actual de la reparación.',
  repair_closed: 'Esta reparación está cerrada, así que su ficha no se puede cambiar.',
  estimate_changed: 'Ese no es el presupuesto actual. Revisa el importe y vuelve a responder.',
  estimate_approved:
    'Este presupuesto ya está aprobado. Si hay cambio de planes, envía un mensaje.',
  service_needed: 'Elige un servicio.',
  photo_too_large:
    'Una foto no puede superar los {{megabytes}} MB ni los {{megapixels}} megapíxeles.',
  photo_not_jpeg: 'La foto debe ser un JPEG.',
  photo_damaged: 'Esa foto está dañada o incompleta. Elige otra.',
  photo_missing: 'No tenemos esa foto. Vuelve a adjuntarla.',
  wait_range: 'Una llamada espera de 0 a {{count}} segundos.',
  read_mark_limit: 'Marca como máximo {{count}} reparaciones a la vez.',
  message_needed: 'Escribe un mensaje.',
  photo_path_format: 'Usa una ruta devuelta por POST /photos.',
  photo_limit: 'Adjunta {{count}} fotos como máximo.',
  unsent_photo_limit: 'Has llegado al límite de {{limit}} fotos sin enviar. $t(retry)',
  upload_format: 'Envía multipart/form-data con un campo id y un campo photo.',
  photo_id_needed: 'Asigna un UUID a la foto.',
  photo_file_needed: 'Adjunta la foto como archivo.',
  upload_limit: 'Envía como máximo {{count}} fotos a la vez.',
} as const;
