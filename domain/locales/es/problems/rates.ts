export const rates = {
  too_fast: 'Demasiadas acciones seguidas. Espera un momento y vuelve a intentarlo.',
  server_busy: 'Mendlane tiene mucha actividad ahora. Vuelve a intentarlo en unos segundos.',
  exports_under_way:
    'Tus otros archivos siguen en camino. Vuelve a intentarlo cuando llegue alguno.',
  held_call_limit: 'Una sesión puede mantener hasta {{count}} llamadas a la vez.',
  daily_booking_limit: 'Has llegado al límite de {{limit}} reservas al día. $t(retry)',
  daily_upload_limit: 'Has llegado al límite de {{limit}} fotos al día. $t(retry)',
  message_limit:
    'Cada parte puede enviar hasta {{count}} mensajes por reparación. Llama por teléfono.',
  event_limit:
    'Cada parte puede hacer hasta {{count}} cambios en una reparación. Aún se puede hacer avanzar y cerrar.',
} as const;
