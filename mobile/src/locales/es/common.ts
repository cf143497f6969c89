export const common = {
  appName: 'Mendlane',
  pageTitle: '{{title}} · Mendlane',
  back: 'Atrás',
  close: 'Cerrar',
  next: 'Siguiente',
  continue: 'Continuar',
  save: 'Guardar',
  saved: 'Guardado',
  edit: 'Editar',
  editNamed: 'Editar: {{name}}',
  notNow: 'Ahora no',
  tryAgain: 'Reintentar',
  loading: 'Cargando',
  optional: 'Opcional',
  choose: 'Elegir',
  unknown: 'Otro',
  search: 'Buscar',
  clearSearch: 'Borrar búsqueda',
  noMatches: 'No hay resultados.',
  step: 'Paso {{step}} de {{total}}',
  listSeparator: ', ',
  counter: '{{used}} / {{limit}}',
  unread_one: '{{count}} novedad sin leer',
  unread_other: '{{count}} novedades sin leer',
  unsaved: {
    title: '¿Salir sin guardar?',
    text: 'Se perderán los cambios que hiciste aquí.',
    stay: 'Seguir editando',
    leave: 'Descartar',
  },
  otherTab: {
    title: 'Mendlane está en uso en otra pestaña',
    text: 'Funciona en una sola pestaña a la vez, para que tus reparaciones guardadas estén al día.',
    reclaim: 'Usar aquí',
  },
};

export const failure = {
  loadTitle: 'No se pudo cargar',
  unexpected: 'Algo salió mal. Vuelve a intentarlo.',
  offline: {
    title: 'Sin conexión',
    text: 'Para esto necesitas conexión. Vuelve a intentarlo cuando la tengas.',
  },
  unreachable: {
    title: 'Mendlane no responde',
    text: 'Puede que el servicio esté caído, que su certificado no sea válido o que esta red pida iniciar sesión.',
  },
  timeout: {
    title: 'Mendlane no responde',
    text: 'La respuesta no llegó a tiempo. Vuelve a intentarlo.',
  },
  trouble: { title: 'Mendlane tiene problemas' },
  updating: { title: 'Actualizando' },
  unconfirmed: {
    title: 'No había nada en la última consulta',
    text: 'Puede que ya haya algo nuevo.',
    action: 'Volver a consultar',
  },
  savedData: '{{cause}}. Ves lo que se guardó el {{age}}.',
  savedData_relative: '{{cause}}. Ves lo que se guardó {{age}}.',
  noDialler: 'Este dispositivo no puede hacer llamadas. El número es {{phone}}.',
  noMail: 'No se abrió ninguna app de correo. Escribe a {{address}}.',
  noBrowser: 'Ningún navegador pudo abrir {{url}}.',
  noMaps: 'No se pudo abrir ninguna app de mapas.',
};

export const time = {
  today: 'hoy',
  tomorrow: 'mañana',
  yesterday: 'ayer',
  justNow: 'ahora mismo',
  minutesAgo: 'hace {{count}} min',
  hoursAgo: 'hace {{count}} h',
  dayAndTime: '{{day}}, {{time}}',
  weekdays: {
    mon: 'Lunes',
    tue: 'Martes',
    wed: 'Miércoles',
    thu: 'Jueves',
    fri: 'Viernes',
    sat: 'Sábado',
    sun: 'Domingo',
  },
};

export const units = {
  km: '{{value, number}} km',
  mi: '{{value, number}} mi',
  money: '{{value, currency}}',
  percent: '{{value, number(style: percent)}}',
};
