export const notifications = {
  title: 'Notificaciones',
  offerTitle: 'Tus novedades, de un vistazo',
  offer: {
    customer:
      'Permite las notificaciones y el icono de la app mostrará cuántas novedades del taller tienes sin leer.',
    staff:
      'Permite las notificaciones y el icono de la app mostrará cuántas solicitudes y respuestas tienes sin leer.',
  },
  allow: 'Permitir',
  allowAll: 'Permitir notificaciones',
  email: 'Avisos por correo',
  emailHelp: {
    customer: 'Cambios de estado y mensajes sin leer',
    staff: 'Solicitudes nuevas y mensajes sin leer',
  },
  badge: 'Contador en el icono de la app',
  permission: {
    undecided: 'Desactivado mientras no permitas las notificaciones',
    granted: 'Activado. Cuenta tus novedades sin leer.',
    denied: 'Bloqueado. La campana sigue mostrando las novedades.',
  },
  blockedInBrowser:
    'Para activarlo, permite las notificaciones en los ajustes de este sitio, junto a la barra de direcciones.',
  openSettings: 'Abrir ajustes',
} as const;

export const updates = {
  title: 'Novedades',
  bell_one: 'Novedades, {{count}} sin leer',
  bell_other: 'Novedades, {{count}} sin leer',
  unreadMark: 'Sin leer',
  unread_one: '{{count}} sin leer',
  unread_other: '{{count, number}} sin leer',
  arrived_one: '{{count}} novedad',
  arrived_other: '{{count}} novedades',
  unseen: {
    events_one: 'Una novedad',
    events_other: '{{count}} novedades',
    messages_one: 'Nuevo mensaje',
    messages_other: '{{count}} mensajes nuevos',
    addenda_one: 'Nuevo anexo',
    addenda_other: '{{count}} anexos nuevos',
  },
  seeAll: 'Ver todas',
  today: 'Hoy',
  yesterday: 'Ayer',
  older: 'Las novedades anteriores están en la cronología de cada reparación.',
  markAllRead: 'Marcar leídas',
  empty: 'Aún no hay novedades',
  emptyHelp: {
    customer: 'Cuando un taller avance en tu reparación o te escriba, lo verás aquí.',
    staff: 'Aquí verás las solicitudes, las respuestas y los mensajes nuevos de los clientes.',
  },
  about: '{{device}} · {{name}}',
  moves: {
    submitted: 'Nueva solicitud',
    accepted: 'Reserva aceptada',
    checked_in: 'Dispositivo recibido',
    diagnosing: 'Diagnóstico en curso',
    info_needed: 'Una pregunta para ti',
    repairing: 'Reparación en curso',
    ready: 'Listo para recoger',
    collected: 'Dispositivo recogido',
    cancelled: 'Reserva cancelada',
    declined: 'Solicitud rechazada',
  },
  message: 'Nuevo mensaje',
  photo: 'Envió una foto',
  addendum: 'Nuevo anexo',
} as const;
