export const shopToday = {
  title: 'El taller hoy',
  changed: 'Estos datos han cambiado desde esta reparación.',
  standing: {
    unlisted: 'Por ahora no acepta reservas en Mendlane.',
    closed: 'Dejó Mendlane. Estos son los datos que constan en tu ficha.',
    unknown: 'Puede que por ahora no acepte reservas.',
  },
};

export const writtenClaim = {
  title: 'Reclama tu garantía',
  because: {
    unlisted: 'El taller no acepta reservas',
    closed: 'El taller dejó Mendlane',
    suspended: 'Tu cuenta no puede hacer reservas',
    atLimit: 'Tienes demasiadas reparaciones abiertas para reservar otra',
  },
  sent: 'Tu garantía sigue vigente. Reclámala aquí por escrito: avisaremos al taller, que podrá responder en esta ficha.',
  keptOnly:
    'Puede que siga abierto, pero no verá lo que escribas aquí. Anota la avería ahora para que la fecha conste en tu ficha. Luego guarda el PDF y llévalo al taller.',
  field: '¿Qué ha fallado?',
  hint: 'Se guarda como un anexo con fecha, que no se puede editar ni eliminar.',
  confirm: 'Añadir reclamación',
  added: 'Reclamación añadida a la ficha',
  support: 'Consultar a Mendlane',
  subject: 'Reclamación de garantía de {{reference}}',
  instead: 'Reclamar por escrito',
};
