export const editConflict = {
  title: 'También se cambió en otro dispositivo',
  help: 'Elige qué versión conservar. Los demás cambios de ambos dispositivos se mantienen.',
  theirs: 'Guardado en el otro dispositivo',
  mine: 'Tu cambio aquí',
  choose: 'Elige una opción.',
  empty: 'Se dejó vacío',
  removed: 'Se eliminó',
  closure: 'Cierre desde el {{day}}',
  pin: 'Marcador en {{lat}}, {{lng}}',
};

export const drafts = {
  message: 'No enviaste este mensaje',
  noMessages: 'Esta reparación ya no admite mensajes. Cópialo si aún lo necesitas.',
  asAddendum: 'Esta reparación ya se cerró. Puedes añadir este texto a su ficha o copiarlo.',
  resumed: 'Estos son los cambios que hiciste antes. Aún no están guardados.',
  unfinished: 'Sin terminar: {{task}}',
  overtaken: 'La reparación ha avanzado desde entonces. Copia esto si aún lo necesitas.',
  addToRecord: 'Añadir a la ficha',
  discard: 'Descartar',
  discardQuestion: '¿Descartar lo que escribiste?',
  discardHelp: 'No se podrá recuperar.',
  keep: 'Conservar',
};
