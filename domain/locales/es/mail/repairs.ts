export const moveMail = {
  submitted: {
    heading: 'Nueva solicitud',
    body: '{{customer}} quiere que {{shop}} repare su {{device}}.',
  },
  accepted: {
    heading: 'Reserva aceptada',
    body: '{{shop}} espera tu {{device}}. Haz una copia de seguridad antes de ir. El archivo adjunto añade la cita a tu calendario.',
  },
  declined: {
    heading: 'Solicitud rechazada',
    body: '{{shop}} no puede encargarse de tu {{device}}. Puedes enviar la misma solicitud a otro taller.',
    button: 'Probar otro taller',
  },
  cancelled: {
    heading: 'Reparación cancelada',
    body: 'Se ha cancelado la reserva con {{other}} para el dispositivo {{device}}.',
  },
  checked_in: { heading: 'Dispositivo recibido', body: '{{shop}} ya tiene tu {{device}}.' },
  diagnosing: {
    heading: 'Diagnóstico en curso',
    body: '{{shop}} está averiguando qué le pasa a tu {{device}}.',
  },
  info_needed: {
    heading: 'El taller necesita tu respuesta',
    body: '{{shop}} tiene una pregunta. El trabajo en tu {{device}} queda en pausa hasta que respondas.',
    button: 'Responder al taller',
  },
  repairing: { heading: 'Reparación en curso', body: '{{shop}} está trabajando en tu {{device}}.' },
  ready: {
    heading: 'Listo para recoger',
    body: 'Ya puedes recoger tu {{device}} en {{shop}}. Presenta este código en el mostrador.',
  },
  collected: {
    heading: 'Dispositivo recogido',
    body: '{{shop}} ya entregó tu {{device}}. Su ficha de servicio está en tu historial.',
    button: 'Ver la ficha',
  },
} as const;

export const eventMail = {
  reschedule: {
    staff: {
      heading: 'Cita cambiada',
      body: '{{customer}} cambió la cita para llevar su {{device}}.',
    },
    customer: {
      heading: 'Cita cambiada',
      body: 'Tu cita en {{shop}} ha cambiado. El archivo adjunto actualiza tu calendario.',
    },
  },
  estimate: {
    heading: 'Nuevo presupuesto',
    body: '{{shop}} ya tiene el presupuesto para tu {{device}}. Revísalo para aprobarlo o rechazarlo.',
  },
  estimate_approved: {
    staff: {
      heading: 'Presupuesto aprobado',
      body: '{{shop}} anotó que aprobaste el presupuesto. Si no es así, envía un mensaje al taller.',
    },
    customer: {
      heading: 'Presupuesto aprobado',
      body: '{{customer}} ha aprobado el presupuesto para su {{device}}.',
    },
  },
  estimate_declined: {
    staff: {
      heading: 'Presupuesto rechazado',
      body: '{{shop}} anotó que rechazaste el presupuesto. Si no es así, envía un mensaje al taller.',
    },
    customer: {
      heading: 'Presupuesto rechazado',
      body: '{{customer}} ha rechazado el presupuesto para su {{device}}.',
    },
  },
  decision_withdrawn: {
    heading: 'Decisión retirada',
    body: '{{shop}} había anotado por error una respuesta tuya al presupuesto y la ha retirado.',
  },
  ready_by: {
    heading: 'Nueva fecha prevista',
    body: '{{shop}} prevé que podrás recoger tu {{device}} el {{date}}.',
  },
  ready_by_withdrawn: {
    heading: 'Ya no hay fecha prevista',
    body: '{{shop}} aún no sabe cuándo podrás recoger tu {{device}}.',
  },
  parts_awaited: {
    heading: 'Esperando piezas',
    body: '{{shop}} está esperando piezas para tu {{device}}. No tienes que hacer nada.',
  },
  parts_wait_ended: {
    heading: 'Ya no se esperan piezas',
    body: '{{shop}} ya no está esperando piezas para tu {{device}}.',
  },
  address_changed: {
    heading: 'El taller tiene nueva dirección',
    body: '{{shop}} ha cambiado de dirección. Usa la de abajo cuando vayas a dejar o recoger tu {{device}}.',
  },
  drop_off_stranded: {
    heading: 'Hay que cambiar tu cita',
    body: '{{shop}} ha cambiado de horario y ya no abre a la hora reservada para tu {{device}}. Por favor, elige otra.',
    button: 'Elegir otra hora',
  },
  drop_off_restored: {
    heading: 'Tu cita se mantiene',
    body: '{{shop}} ha vuelto a cambiar de horario y sí abre a la hora reservada para tu {{device}}.',
  },
  payment_removed: {
    heading: 'Anotación de pago eliminada',
    body: '{{shop}} había anotado por error un pago o un reembolso de tu {{device}} y lo ha eliminado.',
  },
  assigned: {
    heading: 'Te asignaron una reparación',
    body: 'Alguien de tu equipo te asignó la reparación del dispositivo {{device}}.',
  },
  intake_corrected: {
    heading: 'Recepción corregida',
    body: '{{shop}} ha corregido lo que anotó al recibir tu {{device}}.',
  },
  work_corrected: {
    heading: 'Trabajo o cargos corregidos',
    body: '{{shop}} ha corregido los datos de su trabajo en tu {{device}}.',
  },
  addendum: {
    heading: 'Nuevo anexo',
    body: '{{other}} ha añadido un anexo a la ficha de servicio del dispositivo {{device}}. La ficha en sí no cambia.',
    button: 'Ver la ficha',
  },
} as const;

export const reminderMail = {
  unanswered: {
    staff: {
      heading: 'Hay una solicitud en espera',
      body: '{{customer}} sigue esperando respuesta sobre su {{device}} y ya puede probar otro taller.',
    },
    customer: {
      heading: 'Aún sin respuesta',
      body: '{{shop}} no ha respondido sobre tu {{device}}. Puedes seguir esperando o enviar la misma solicitud a otro taller.',
      button: 'Probar otro taller',
    },
  },
  dropOff: {
    heading: 'Se acerca tu cita',
    body: '{{shop}} espera tu {{device}}. Antes de ir, haz una copia de seguridad y cierra la sesión de tus cuentas. Nunca envíes tu clave de desbloqueo por mensaje.',
    button: 'Ver o cambiar la cita',
  },
  missed: {
    heading: '¿No pudiste ir a tu cita?',
    body: '{{shop}} no ha registrado la recepción de tu {{device}}. Tu reserva sigue abierta: elige otra hora o cancélala. Si ya dejaste el dispositivo, envía un mensaje al taller.',
    button: 'Elegir otra hora',
  },
  uncollected: {
    heading: 'Aún sin recoger',
    body: 'Tu {{device}} te espera en {{shop}}. Presenta este código en el mostrador.',
  },
  unread: {
    heading_one: 'Un mensaje sin leer',
    heading_other: '{{count}} mensajes sin leer',
    all: '{{other}} te escribió sobre el dispositivo {{device}}.',
    latest:
      '{{other}} te escribió sobre el dispositivo {{device}}. Estos son sus últimos mensajes.',
    photo: 'Envió una foto',
    button: 'Leer y responder',
  },
} as const;

export const repairMail = {
  subject: '{{heading}}: {{device}} · {{reference}}',
  unnamedCustomer: 'Un cliente',
  otherSerial: 'No es el que indicaste. Abre la reparación para compararlos.',
  unsignedNote: 'Nota',
  slot: '{{date}}, {{time}} (hora del taller)',
  anyTime: 'Cualquier hora',
  noDate: 'Sin fecha por ahora',
  until: 'Hasta el {{date}}',
  button: {
    view: 'Ver la reparación',
    answer: 'Responder a la solicitud',
    review: 'Revisar el presupuesto',
  },
  footnote: {
    staff:
      'Recibes este correo porque trabajas en {{shop}}. Para contestar, usa Mendlane: las respuestas a este correo no se reenvían.',
    customer:
      'Recibes este correo porque reservaste una reparación en {{shop}}. Para contestar, usa Mendlane: las respuestas a este correo no se reenvían.',
  },
  calendar: {
    summary: 'Llevar {{device}} a {{shop}}',
    description:
      'Reparación {{reference}} de Mendlane. Haz una copia de seguridad de tu dispositivo antes de ir.',
  },
} as const;
