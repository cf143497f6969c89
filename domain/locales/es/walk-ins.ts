export const walkInMail = {
  link: {
    heading: 'Sigue tu reparación',
    body: '{{shop}} ha registrado la reparación de tu {{device}}. Puedes seguirla sin tener una cuenta. Inicia sesión desde esa página para escribir al taller y conservar la ficha.',
    button: 'Seguir la reparación',
  },
  offer: {
    heading: '¿Es tuya esta reparación?',
    body: '{{shop}} ha registrado la reparación de tu {{device}}. Añádela a tu cuenta para recibir sus novedades, escribir al taller y conservar la ficha.',
    button: 'Ver la reparación',
  },
  collected: {
    heading: 'Dispositivo recogido',
    body: '{{shop}} ya entregó tu {{device}}. Inicia sesión para conservar su ficha de servicio y valorar el taller.',
    button: 'Conservar la ficha',
  },
  footnote:
    'Recibes este correo porque {{shop}} registró una reparación a tu nombre en Mendlane. Si no es tuya, puedes desactivar estos avisos. Las respuestas a este correo no se reenvían.',
} as const;

export const tracking = {
  eyebrow: 'Reparación {{reference}}',
  status: 'Estado',
  dropOff: 'Cita',
  readyBy: 'Fecha prevista',
  partsDue: 'Llegada de piezas',
  waitingForParts: 'El taller está esperando piezas para tu dispositivo.',
  estimate: 'Presupuesto',
  due: 'Por pagar',
  progress: 'Progreso',
  stages: { accepted: 'Reserva', checked_in: 'Recibido', repairing: 'Arreglo', ready: 'Listo' },
  now: {
    submitted: 'El taller ya tiene tu solicitud.',
    accepted: 'El taller espera tu dispositivo. Haz una copia de seguridad antes de ir.',
    checked_in: 'El taller ya tiene tu dispositivo y lo revisará pronto.',
    diagnosing: 'El taller está averiguando qué le pasa.',
    info_needed:
      'El taller tiene una pregunta. Inicia sesión para responder o ponte en contacto con el taller.',
    repairing: 'El taller está trabajando en tu dispositivo.',
    ready: 'Tu dispositivo está listo para recoger.',
    collected: 'Tu dispositivo ya se recogió.',
    cancelled: 'Esta reparación se canceló.',
    declined: 'El taller no pudo aceptar esta reparación.',
  },
  answered: 'El taller anotó tu respuesta y continuará pronto.',
  estimateOpen:
    'El presupuesto espera tu respuesta. Inicia sesión para responder o ponte en contacto con el taller.',
  shopClosed:
    'Este taller dejó Mendlane, así que esta página no se actualizará. Contacta directamente con el taller.',
  call: 'Llamar al {{phone}}',
  claim: {
    open: {
      button: 'Inicia sesión para escribir',
      note: 'Al iniciar sesión, esta reparación se añade a tu cuenta de Mendlane y este enlace deja de funcionar. Es gratis y solo necesitas un correo.',
    },
    closed: {
      button: 'Inicia sesión y conserva la ficha',
      note: 'Al iniciar sesión, esta ficha de servicio y su garantía se añaden a tu cuenta de Mendlane, y este enlace deja de funcionar.',
    },
  },
  ended: {
    heading: 'Este enlace ya no funciona',
    body: 'Si iniciaste sesión desde él, la reparación ya está en tu cuenta.',
    note: 'Si no, pide un enlace nuevo al taller.',
    button: 'Abrir Mendlane',
  },
} as const;

export const contactUnsubscribe = {
  on: {
    heading: '¿Desactivar los avisos por correo?',
    body: 'Dejaremos de escribirte sobre las reparaciones que registre {{shop}}, aunque un dispositivo esté listo.',
    note: 'El enlace a tu reparación seguirá funcionando.',
  },
  off: {
    heading: 'Avisos por correo desactivados',
    body: 'No te escribiremos sobre las reparaciones que registre {{shop}}.',
    note: 'Si añades una reparación a una cuenta de Mendlane, se aplican los ajustes de esa cuenta.',
  },
} as const;
