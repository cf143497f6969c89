export const visitor = {
  signIn: 'Entrar',
  forBusinesses: 'Para negocios',
  tour: 'Cómo funciona Mendlane',
  tourHelp: 'Explora con libertad. Solo inicias sesión para enviar una solicitud.',
};

export const signInFor = {
  booking: {
    title: 'Tu solicitud a {{shop}} está lista para enviar',
    text: 'Se enviará cuando inicies sesión, para que el taller pueda responderte.',
  },
  claim:
    'Al iniciar sesión, esta reparación se añade a tu cuenta. Si le diste un correo al taller, usa ese mismo.',
  link: 'Ese enlace se abrirá cuando inicies sesión.',
  business: {
    question: 'Trae tu taller a Mendlane',
    help: 'Empieza con tu correo de trabajo. Te enviaremos un código de un solo uso para abrir tu cuenta.',
    found: {
      title: 'Que te encuentren en tu zona',
      text: 'Los clientes ven tus precios, tu horario y tus reseñas, y reservan a cualquier hora.',
    },
    queue: {
      title: 'Todo el trabajo en un solo lugar',
      text: 'Tu equipo lleva cada reparación desde la solicitud hasta la recogida, y el cliente ve cada paso.',
    },
  },
};

export const cannotBook = {
  title: 'Una cuenta de negocio no puede reservar',
  text: '{{email}} es una cuenta de negocio, así que tu solicitud a {{shop}} no se envió. Todo lo que escribiste se conserva.',
  carryOn: 'Continuar sin reservar',
};

export const sameDevice = {
  title: '¿Es un dispositivo que ya guardaste?',
  help: 'Escribiste {{device}}. Si eliges el guardado, sus reparaciones quedan en un solo historial.',
};
