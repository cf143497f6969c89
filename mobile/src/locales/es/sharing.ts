export const sharing = {
  action: 'Compartir historial',
  actionHelp: 'Para un comprador: un enlace, un código QR y un PDF.',
  title: 'Compartir historial',
  preview: 'Esto es lo que verá un comprador',
  previewHelp:
    'No incluye tu nombre, precios, mensajes ni fotos. Cualquiera que tenga el enlace puede abrirlo.',
  showNotes: 'Mostrar la nota de trabajo y las piezas',
  showNotesOf: 'Mostrar la nota de trabajo y las piezas de {{reference}}',
  make: 'Crear un enlace',
  makeAnother: 'Crear otro enlace',
  makeHelp: 'Dura {{days}} días y puedes anularlo.',
  needsConnection: 'Necesitas conexión para crear un enlace.',
  links: 'Tus enlaces',
  made: 'Creado el {{date}}',
  until: 'Válido hasta el {{date}}',
  notes_zero: 'No muestra notas de trabajo',
  notes_one: 'Muestra las notas de {{count}} ficha',
  notes_other: 'Muestra las notas de {{count}} fichas',
  link: {
    title: 'Enlace para un comprador',
    code: 'Código QR del enlace',
    send: 'Compartir enlace',
    subject: 'Historial de servicio de {{device}}',
    pdf: 'Guardar historial en PDF',
    pdfName: 'Historial de servicio de {{device}}.pdf',
  },
  revoke: {
    action: 'Anular enlace',
    question: '¿Anular este enlace?',
    help: 'Deja de funcionar al instante, igual que el código QR de los PDF que guardaste con él.',
    keep: 'Conservar',
    done: 'Enlace anulado',
  },
};

export const addedRepair = {
  section: 'Reparaciones externas',
  add: 'Añadir una reparación externa',
  edit: 'Editar reparación',
  help: 'Cuando compartas este historial, aparecerá como “Añadida por el propietario”.',
  fields: {
    services: '¿Qué se reparó?',
    date: 'Fecha de la reparación',
    shopName: '¿Quién lo reparó?',
    summary: '¿Qué se hizo?',
    photoPaths: 'Fotos',
  },
  receiptHint: 'Añade el recibo. Solo tú ves estas fotos.',
  photos_one: '{{count}} foto',
  photos_other: '{{count}} fotos',
  remove: {
    action: 'Eliminar reparación',
    question: '¿Eliminar esta reparación?',
    help: 'Se elimina del historial del dispositivo, junto con sus fotos.',
    keep: 'Conservar',
    done: 'Reparación eliminada',
  },
};

export const serialCheck = {
  title: 'El número de serie no es el de la reserva',
  customer: 'El taller leyó {{read}} en el dispositivo y tú indicaste {{booked}}.',
  staff:
    'El dispositivo tiene {{read}} y el cliente indicó {{booked}}. El cliente también ve este aviso.',
  typing: 'El cliente indicó {{booked}}. Le diremos que no coinciden.',
  adopt: 'Guardar el número que leyó el taller',
};
