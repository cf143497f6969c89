export const page = { title: '{{heading}} · Mendlane', failed: 'Algo salió mal' } as const;

export const splash = {
  description:
    'Encuentra un taller de electrónica, reserva, sigue la reparación y guarda su ficha.',
  noScript: 'Mendlane necesita JavaScript. Actívalo y vuelve a cargar la página.',
  slow: '¿Tarda mucho? Reintentar',
} as const;

const STILL_SENT =
  'Los códigos de acceso y los mensajes sobre tu cuenta seguirán llegando por correo.';

export const unsubscribe = {
  eyebrow: 'Tus ajustes de correo',
  action: 'Desactivar los avisos',
  profile: 'Abrir tu Perfil',
  on: {
    heading: '¿Desactivar los avisos por correo?',
    body: 'Dejaremos de escribirte sobre las reparaciones, aunque haga falta una respuesta o un dispositivo esté listo. Seguirás viendo todas las novedades en la app.',
    note: STILL_SENT,
  },
  off: {
    heading: 'Avisos por correo desactivados',
    body: 'Seguirás viendo todas las novedades en la app. Puedes volver a activar los avisos en tu Perfil.',
    note: STILL_SENT,
  },
  unknown: {
    heading: 'Este enlace no funciona',
    body: 'Puede que esté incompleto o que haya vencido, así que no se cambió nada.',
    note: 'Puedes desactivar los avisos por correo en tu Perfil.',
  },
} as const;
