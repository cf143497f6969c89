export const deletion = {
  title: 'Eliminar mis datos',
  help: 'Cierra tu cuenta para siempre',
  heading: 'Elimina tu cuenta y tus datos de Mendlane',
  signInHelp:
    'Primero inicia sesión con el correo de la cuenta, para que sepamos que eres tú. No se elimina nada sin tu confirmación.',
  signIn: 'Iniciar sesión para seguir',
  final: 'No se puede deshacer',
  finalHelp: 'La cuenta de {{email}} se cierra para siempre.',
  whatHappens: 'Qué ocurrirá',
  terms: {
    locked: {
      title: 'Tu cuenta se bloquea al instante',
      text: 'Se cierran todas tus sesiones y no podrás volver a entrar. Se cancelan las reservas de dispositivos que aún no hayas llevado, se eliminan tus reseñas y se descarta lo que esté sin enviar.',
    },
    erased: {
      title: 'Tus datos se borran a los {{days}} días',
      text: 'Se borran tu nombre, correo, teléfono y dispositivos guardados, junto con los números de serie, las fotos, los mensajes y todo lo que escribiste en tus reparaciones. Si un taller aún tiene tu dispositivo, se aplaza, pero nunca más de {{latestDays}} días en total.',
    },
    kept: {
      title: 'Los talleres conservan una ficha sin tu nombre',
      text: 'Muestra el tipo, la marca y el modelo del dispositivo, la cronología, el trabajo y el precio. Si trabajaste en un taller, lo que escribiste para él también se conserva.',
    },
  },
  atShop: 'Aún en un taller',
  atShopHelp_one:
    'Podrás recogerlo, pero ya no recibirás novedades. Te enviaremos el código de recogida por correo.',
  atShopHelp_other:
    'Podrás recogerlos, pero ya no recibirás novedades. Te enviaremos los códigos de recogida por correo.',
  cancelled: 'Se cancelará',
  warranties: 'Aún en garantía',
  warrantyUntil: 'Hasta el {{date}}',
  warrantiesHelp_one:
    'No podrás reclamarla en la app. Guarda antes su ficha en PDF para mostrarla en el taller.',
  warrantiesHelp_other:
    'No podrás reclamarlas en la app. Guarda antes sus fichas en PDF para mostrarlas en los talleres.',
  lost: 'Perderás',
  records_one: '{{count}} ficha de servicio',
  records_other: '{{count}} fichas de servicio',
  recordsHelp: 'Tu historial no se puede pasar a una cuenta nueva.',
  savedDevices_one: '{{count}} dispositivo guardado',
  savedDevices_other: '{{count}} dispositivos guardados',
  savedDevicesHelp: 'También los números de serie.',
  changed: 'Algo acaba de cambiar',
  changedHelp: 'Aún no se ha eliminado nada. Vuelve a leer la lista antes de seguir.',
  code: 'Código de recogida: {{pickupCode}}',
  shop: {
    title: 'Tu taller',
    stays: { title: 'Dejas {{name}}', text: 'El taller y sus reparaciones siguen sin ti.' },
    passes: {
      title: '{{name}} pasa a {{heirName}}',
      text: 'Es quien lleva más tiempo en el equipo. Si prefieres a otra persona, cédele antes el taller en Equipo.',
    },
    closes: {
      title: '{{name}} cierra',
      text: 'No hay nadie más en el equipo, así que los clientes ya no podrán encontrar el taller ni reservar.',
    },
    unknown: {
      title: 'Dejas {{name}}',
      text: 'Para ver qué pasará con el taller, actualiza primero Mendlane.',
    },
    requests_one: 'Se cancela {{count}} reserva',
    requests_other: 'Se cancelan {{count}} reservas',
    requestsHelp: 'Avisaremos a cada cliente.',
    devices_one: 'Aún tienes {{count}} dispositivo de un cliente',
    devices_other: 'Aún tienes {{count}} dispositivos de clientes',
    devicesHelp_one:
      'Devuélvelo primero. Después nadie podrá actualizar su reparación, que se cancelará a los {{latestDays}} días.',
    devicesHelp_other:
      'Devuélvelos primero. Después nadie podrá actualizar sus reparaciones, que se cancelarán a los {{latestDays}} días.',
    invites_one: 'Se anula {{count}} invitación',
    invites_other: 'Se anulan {{count}} invitaciones',
    invitesHelp: 'Si alguien se une antes, el taller pasa a esa persona y sigue abierto.',
    records_one: 'Con el taller se pierde el acceso a {{count}} ficha',
    records_other: 'Con el taller se pierde el acceso a {{count}} fichas',
    recordsHelp:
      'Los clientes conservan las suyas. Para tu contabilidad, expórtalas antes desde Fichas.',
    ownPhone: 'Su teléfono también es el tuyo',
    ownPhoneHelp:
      'Se quitará de la página del taller cuando se borren tus datos, salvo que el nuevo propietario confirme que es del taller. Para asegurarte, cámbialo antes.',
  },
  downloadFirst: 'Guarda una copia antes de irte',
  keep: 'Conservar cuenta',
  question: '¿Eliminar tus datos?',
  word: 'ELIMINAR',
  typeWord: 'Escribe {{word}} para confirmar',
  wrongWord: 'Escribe la palabra {{word}} para continuar.',
};

export const farewell = {
  title: 'Tu cuenta está cerrada',
  text: 'Se cerraron todas tus sesiones y tus datos ya no están en este dispositivo. Gracias por usar Mendlane.',
  next: 'Próximos pasos',
  mail: 'La confirmación está en camino',
  mailHelp: 'Guarda ese correo como constancia de tu solicitud.',
  erasedOn: 'Tus datos se borrarán el {{date}}',
  erasedBy: 'Tus datos se borrarán a más tardar el {{date}}',
  erasedHelp: 'Después podrás crear una cuenta nueva y vacía con el mismo correo.',
  done: 'Listo',
  unconfirmed: 'No pudimos confirmar la eliminación',
  unconfirmedHelp:
    'Tu sesión está cerrada y tus datos ya no están en este dispositivo. Si la cuenta se eliminó, recibirás un correo. Si no llega, inicia sesión y vuelve a intentarlo.',
};
