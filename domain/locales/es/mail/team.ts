const TURN_OFF = 'Puedes desactivar los avisos por correo en Perfil.';

export const teamMail = {
  unnamedOwner: 'El propietario',
  invite: {
    subject: 'Te invitan a unirte a {{shop}} en Mendlane',
    heading: 'Únete al equipo',
    body: '{{name}} te invita a trabajar en las reparaciones de este taller en Mendlane. Para unirte, inicia sesión con este correo en un plazo de {{days}} días.',
    button: 'Ver la invitación',
    footnote:
      'Si no conoces este taller, puedes ignorar este correo. No pasará nada a menos que te unas.',
  },
  owner: {
    subject: 'Ahora {{shop}} es tu taller en Mendlane',
    heading: 'El taller está en tus manos',
    body: '{{shop}} ha pasado a ser tu taller. Ya puedes cambiar sus datos, su horario y su equipo. Revisa el nombre y el teléfono, que quizá sigan siendo los del propietario anterior.',
    button: 'Revisar tu taller',
    footnote:
      'Este correo se envía a cada nuevo propietario, aunque tenga los avisos desactivados.',
  },
  joined: {
    subject: '{{name}} se unió a {{shop}}',
    heading: 'Tu equipo ha crecido',
    body: '{{name}} aceptó la invitación y ya puede ver las reparaciones del taller y trabajar en ellas.',
    button: 'Ver tu equipo',
    footnote: TURN_OFF,
  },
  left: {
    subject: '{{name}} dejó {{shop}}',
    heading: 'Alguien dejó tu equipo',
    body: '{{name}} dejó el equipo y ya no puede ver las reparaciones del taller. Lo que escribió para el taller se conserva.',
    button: 'Ver tu equipo',
    footnote: TURN_OFF,
  },
  removed: {
    subject: 'Ya no formas parte del equipo de {{shop}}',
    heading: 'Ya no formas parte del equipo',
    body: 'El propietario de {{shop}} te ha quitado de su equipo en Mendlane. Tu nombre se mantiene en el trabajo que hiciste y tu cuenta sigue siendo tuya. Si no lo esperabas, pídele que te invite de nuevo.',
    footnote: TURN_OFF,
  },
} as const;
