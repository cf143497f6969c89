const NOT_ASKED =
  'Si no lo pediste, puedes ignorar este correo. No compartas nunca el código: ningún taller lo necesita.';

export const signInMail = {
  code: {
    subject: '{{code}} es tu código de acceso a Mendlane',
    heading: 'Tu código de acceso',
    body: 'Escribe este código en Mendlane. Sirve una sola vez, durante {{minutes}} minutos.',
    footnote: NOT_ASKED,
  },
  locked: {
    subject: 'No se puede acceder a esta cuenta de Mendlane',
    heading: 'Esta cuenta está eliminada',
    body: 'No se puede iniciar sesión en una cuenta eliminada. Sus datos se borran {{days}} días después de eliminarla, o hasta {{latestDays}} si un taller aún tiene un dispositivo. Después podrás crear una cuenta nueva y vacía con esta dirección.',
    footnote: 'Si no intentaste iniciar sesión, puedes ignorar este correo.',
  },
} as const;

export const emailChangeMail = {
  code: {
    subject: '{{code}} confirma tu nuevo correo en Mendlane',
    heading: 'Confirma tu nuevo correo',
    body: 'Escribe este código en Mendlane para pasar tu cuenta a esta dirección. Sirve una sola vez, durante {{minutes}} minutos.',
    footnote: NOT_ASKED,
  },
  taken: {
    subject: 'Esta dirección ya tiene una cuenta de Mendlane',
    heading: 'Esta dirección está en uso',
    body: 'Alguien pidió pasar otra cuenta de Mendlane a esta dirección, que ya tiene una. No ha cambiado nada. No se pueden unir dos cuentas, y una cuenta eliminada conserva su dirección hasta que se borran sus datos.',
    footnote:
      'Si no fuiste tú, puedes ignorar este correo. No le dijimos nada de tu cuenta a esa persona.',
  },
  notice: {
    subject: 'Tu correo de Mendlane ha cambiado',
    heading: 'Tu correo ha cambiado',
    body: 'Tu cuenta de Mendlane ahora usa {{email}}. Los códigos de acceso y los avisos llegarán allí, y esta dirección ya no da acceso a la cuenta.',
    footnote:
      'Si no fuiste tú, abre Perfil en un dispositivo que siga con la sesión abierta, cierra las demás sesiones y deshaz el cambio. O escribe a {{support}}.',
  },
} as const;

export const deletionMail = {
  confirmation: {
    subject: 'Tu cuenta de Mendlane está eliminada',
    heading: 'Tu cuenta está eliminada',
    body: 'Se han cerrado todas tus sesiones y ya no se puede acceder a la cuenta.',
    erasure: 'Tus datos personales se borrarán dentro de {{days}} días.',
    erasureWaits:
      'El borrado de tus datos personales se aplaza mientras quede un dispositivo en el taller, {{latestDays}} días como máximo.',
    keep: 'Guarda este correo: tiene lo que necesitas para la recogida en el taller.',
    footnote:
      'Tras el borrado, podrás crear una cuenta nueva y vacía con esta dirección. Si no lo pediste tú, escribe a {{support}}.',
  },
  shopClosed: {
    subject: 'El taller ha cerrado: {{device}} · {{reference}}',
    heading: 'El taller ha cerrado',
    body: '{{shop}} ha cerrado en Mendlane y aún tiene tu {{device}}. Allí ya nadie lee los mensajes de la app, así que llama o ve al taller para recuperar tu dispositivo.',
    footnote: 'Si no logras contactar con el taller, escribe a {{support}}.',
  },
} as const;

export const suspensionMail = {
  imposed: {
    subject: 'Tu cuenta de Mendlane no puede hacer nuevas reservas',
    heading: 'Nuevas reservas suspendidas',
    body: 'Mendlane ha suspendido las nuevas reservas desde tu cuenta. Tus reparaciones abiertas siguen su curso y conservas tus fichas.',
    footnote: 'Si crees que es un error, escribe a {{support}}.',
  },
  lifted: {
    subject: 'Ya puedes volver a reservar en Mendlane',
    heading: 'Ya puedes volver a reservar',
    body: 'Se ha levantado la suspensión de tu cuenta.',
    footnote: 'Si tienes alguna duda, escribe a {{support}}.',
  },
} as const;
