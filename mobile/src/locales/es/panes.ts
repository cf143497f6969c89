export const panes = {
  keys: 'Usa las flechas para recorrer la lista y Escape para cerrar lo que esté abierto.',
  shops: {
    name: 'Lista de talleres',
    title: 'Aquí verás cada taller',
    text: 'Elige uno para ver sus precios, su horario y sus reseñas, y para reservar.',
  },
  repairs: {
    name: 'Lista de reparaciones',
    title: 'Aquí verás tus reparaciones',
    text: 'Elige una para ver cómo va y escribir al taller.',
  },
  history: {
    name: 'Lista de reparaciones anteriores',
    title: 'Aquí verás las fichas de servicio',
    text: 'Elige una reparación para ver qué se hizo, cuánto costó y su garantía.',
  },
  devices: {
    name: 'Lista de dispositivos',
    title: 'Aquí verás tus dispositivos',
    text: 'Elige uno para ver sus reparaciones o compartir su historial.',
  },
  queue: {
    name: 'Lista de solicitudes',
    title: 'Aquí verás cada solicitud',
    text: 'Elige una para leerla y luego aceptarla, rechazarla o hacer una pregunta.',
  },
  bench: {
    name: 'Lista de reparaciones en curso',
    title: 'Aquí verás cada reparación',
    text: 'Elige una de la lista, búscala o escanea su etiqueta.',
  },
  records: {
    name: 'Lista de fichas',
    title: 'Aquí verás cada ficha',
    text: 'Elige una para ver el trabajo, los cargos y los mensajes.',
  },
  stranded: {
    name: 'Lista de citas',
    title: 'Aquí verás cada reparación',
    text: 'Elige una cita para ver su reparación y escribir al cliente.',
  },
  ownShop: {
    name: 'Menú del taller',
    title: 'Aquí verás las páginas de tu taller',
    text: 'Elige los precios, las reseñas, el equipo o un ajuste.',
  },
  updates: {
    name: 'Lista de novedades',
    title: 'Aquí verás cada reparación',
    text: 'Elige una novedad para ver la reparación a la que se refiere.',
  },
  profile: {
    name: 'Menú del perfil',
    title: 'Aquí verás las páginas de tu cuenta',
    text: 'Mira dónde has iniciado sesión o cómo se guardan tus datos.',
  },
} as const;
