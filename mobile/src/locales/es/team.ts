export const team = {
  title: 'Equipo',
  size_one: 'Solo tú, por ahora',
  size_other: '{{count}} personas',
  help: {
    owner:
      'Los técnicos trabajan en las reparaciones. Solo tú puedes hacer cambios en el taller y en su equipo.',
    tech: 'Tú trabajas en las reparaciones. El propietario se ocupa de los datos del taller y de su equipo.',
  },
  members: 'Miembros',
  invites: 'Invitaciones',
  role: { owner: 'Propietario', tech: 'Técnico', unknown: 'Miembro del equipo' },
  you: '{{name}} (tú)',
  joined: 'Se unió el {{day}}',
  joined_relative: 'Se unió {{day}}',
  ownerStays: 'Para dejar el taller, cédeselo antes a otra persona.',
  news: {
    title: 'Novedades del equipo',
    dismiss: 'Descartar: {{title}}',
    unnamed: 'Un técnico',
    kinds: {
      owner: {
        title: 'Ahora el taller es tuyo',
        text: 'Ya puedes cambiar sus datos, su horario y su equipo.',
      },
      check_contact: {
        title: 'Revisa el nombre y el teléfono del taller',
        text: 'Los clientes ven ambos, y quizá sigan siendo los de un propietario anterior.',
      },
      joined: {
        title: '{{name}} se unió al equipo',
        text: 'Ya puede trabajar en las reparaciones del taller.',
      },
      left: {
        title: '{{name}} dejó el equipo',
        text: 'Ya no puede ver las reparaciones del taller.',
      },
      unknown: { title: 'Tu equipo ha cambiado', text: 'Abre Equipo para ver cómo queda.' },
    },
  },
  contact: {
    changeName: 'Cambiar el nombre',
    changePhone: 'Cambiar el número',
    noPhone: 'Sin teléfono',
    addPhone: 'Añadir un número',
    confirm: 'Ambos están bien',
  },
  alone: {
    title: 'Trabaja en equipo',
    text: 'Invita a quienes trabajan contigo. Cada persona usa su propia cuenta, así cada paso lleva el nombre correcto.',
  },
  remove: {
    action: 'Quitar del equipo',
    hint: 'Pierde el acceso al instante',
    question: '¿Quitar a {{name}}?',
    help: 'Pierde el acceso al instante y se lo comunicaremos. Su nombre se mantiene en el trabajo que hizo.',
    confirm: 'Quitar',
    done: '{{name}} ya no está en el equipo',
  },
  handOver: {
    action: 'Ceder el taller',
    hint: 'Tú sigues como técnico',
    question: '¿Ceder el taller a {{name}}?',
    help: 'Se ocupará de sus datos y de su equipo, y tú serás técnico. Solo esa persona podrá devolvértelo.',
    confirm: 'Ceder',
    done: 'Ahora el taller es de {{name}}',
  },
  leave: {
    action: 'Dejar el taller',
    question: '¿Dejar este taller?',
    help: 'Sus reparaciones se quitarán de tus dispositivos. Para volver necesitarás otra invitación.',
    unsent: 'Se perderán los mensajes que aún no se hayan enviado.',
    confirm: 'Dejarlo',
  },
  left: {
    title: 'Ya no formas parte del equipo',
    text: 'Tu etapa en el taller ha terminado. Gracias por tu trabajo: tu nombre se mantiene en cada reparación en la que participaste.',
    wiped: 'Datos borrados de este dispositivo',
    wipedHelp: 'Ya no están las reparaciones del taller ni los mensajes sin enviar.',
    surprise: '¿No lo esperabas?',
    surpriseHelp: 'El propietario puede volver a invitarte cuando quiera.',
    account: 'Tu cuenta sigue siendo tuya',
    accountHelp: 'Crea un taller o cambia a una cuenta de cliente en Perfil.',
  },
};

export const invite = {
  action: 'Invitar a un técnico',
  help: 'Le enviaremos un enlace por correo. Sirve durante {{days}} días y solo para esta dirección.',
  send: 'Enviar invitación',
  sent: 'Invitación enviada',
  already: 'Ese correo ya tiene una invitación. Ábrela en la lista para reenviarla.',
  open: { label: 'Enviada', when: 'Vence el {{day}}', when_relative: 'Vence {{day}}' },
  expired: { label: 'Vencida', when: 'Venció el {{day}}', when_relative: 'Venció {{day}}' },
  lastSent:
    'Se envió el {{age}}. Si la reenvías, tendrá {{days}} días desde ahora. Si la anulas, el enlace deja de funcionar.',
  lastSent_relative:
    'Se envió {{age}}. Si la reenvías, tendrá {{days}} días desde ahora. Si la anulas, el enlace deja de funcionar.',
  answered:
    'Esta invitación acaba de recibir respuesta. Si la persona se unió, la verás en Miembros.',
  resend: { action: 'Reenviar invitación', done: 'Invitación reenviada' },
  revoke: { action: 'Anular invitación', done: 'Invitación anulada' },
};

export const join = {
  title: 'Tu invitación',
  from: '{{name}} te invitó',
  fromOwner: 'Tienes una invitación',
  action: 'Unirme a {{shop}}',
  done: 'Te damos la bienvenida a {{shop}}',
  row: 'Invitación de {{shop}}',
  rowHelp: 'Para trabajar allí como técnico',
  asTechnician: 'Como técnico',
  queue: { title: 'Atiende solicitudes', text: 'Acepta reservas y confirma citas' },
  bench: {
    title: 'Trabaja en reparaciones',
    text: 'Diagnostica, presupuesta e informa al cliente',
  },
  nameHint: 'Lo ven tu equipo y sus clientes.',
  becomesBusiness:
    'Al unirte, esta pasa a ser una cuenta de negocio, que no puede reservar reparaciones.',
  obstacle: {
    invite_expired: {
      title: 'Esta invitación ha vencido',
      text: 'Pide al propietario del taller que la reenvíe.',
    },
    withdrawn: { title: 'Esta invitación se anuló', text: 'Pide otra al propietario del taller.' },
    already_has_shop: {
      title: 'Ya perteneces a un taller',
      text: 'Cada cuenta pertenece a un solo taller. Para unirte a este, deja antes el tuyo desde Equipo.',
    },
    role_fixed: {
      title: 'Esta cuenta tiene tus propias reparaciones',
      text: 'Por eso sigue siendo de cliente. Pide al propietario que te invite con otro correo.',
    },
    unknown: {
      title: 'Ahora no se puede aceptar esta invitación',
      text: 'Consulta al propietario del taller.',
    },
  },
  decline: {
    action: 'Rechazar',
    question: '¿Rechazar esta invitación?',
    help: 'Para unirte a {{shop}} más adelante, necesitarás otra.',
  },
  gone: {
    title: 'Esta invitación no está disponible',
    text: 'Ya se usó, se anuló o se envió a otro correo. Iniciaste sesión con {{email}}.',
  },
};
