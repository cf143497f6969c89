export const welcome = {
  find: {
    title: 'Un buen taller, a la vuelta de la esquina',
    text: 'Descubre quién repara tu dispositivo, cuándo abre y cuánto tarda.',
    first: 'Cerca de ti',
    second: 'Abierto ahora',
  },
  follow: {
    title: 'Sigue cada paso, sin tener que llamar',
    text: 'Reserva en un minuto, mira cada novedad y escribe al taller hasta la recogida.',
    first: 'En reparación',
    second: 'Listo para recoger',
  },
  keep: {
    title: 'Cada reparación, con su ficha para siempre',
    text: 'Qué se hizo, quién lo hizo y cuánto costó, a mano cuando lo necesites.',
    first: 'Solo lectura',
    second: 'Siempre tuya',
  },
  slide: 'Página {{step}} de {{total}}. Ver la siguiente',
  start: 'Buscar un taller',
};

export const signIn = {
  title: 'Iniciar sesión',
  emailQuestion: '¿Cuál es tu correo?',
  emailHelp:
    'Te enviaremos un código de un solo uso. ¿Es tu primera vez? El mismo código crea tu cuenta.',
  email: 'Correo electrónico',
  emailExample: 'nombre@example.com',
  noPassword: 'Sin contraseñas que recordar. Solo te escribimos sobre tus reparaciones.',
  sendCode: 'Enviar código',
  codeQuestion: 'Revisa tu correo',
  codeHelp: 'Escribe el código que enviamos a {{email}}. Sirve durante {{minutes}} minutos.',
  code: 'Código de un solo uso',
  verify: 'Iniciar sesión',
  resend: 'Enviar otro código',
  resendIn: 'Enviar otro código en {{time}}',
  otherAddress: 'Usar otro correo',
  resent: 'Hay un código nuevo en camino',
  retryIn: 'Reintentar en {{time}}',
  usedUp: {
    title: 'Se agotaron los intentos de ese código',
    text: 'Dejó de funcionar tras {{tries}} intentos fallidos. Pide otro para continuar.',
  },
  ended: 'Tu sesión se ha cerrado',
  paused: {
    title: 'Espera un poco',
    send: 'Se pidieron demasiados códigos. Podrás pedir otro cuando termine la espera.',
    verify:
      'Hubo demasiados códigos incorrectos. Podrás volver a intentarlo cuando termine la espera.',
  },
};

export const role = {
  title: 'Tu cuenta',
  question: '¿Qué te trae por aquí?',
  help: 'Puedes cambiarlo mientras no reserves una reparación ni crees un taller.',
  customer: {
    title: 'Soy cliente',
    text: 'Quiero buscar un taller, reservar una reparación y seguirla.',
  },
  staff: {
    title: 'Tengo un negocio',
    text: 'Quiero publicar mi taller y gestionar sus reparaciones.',
  },
  name: 'Tu nombre',
  nameHint: 'Para que en cada reparación sepan con quién hablan.',
};

export const profile = {
  title: 'Perfil',
  customer: 'Cliente',
  staff: 'Negocio',
  details: 'Tus datos',
  name: 'Nombre',
  phone: 'Teléfono',
  phoneHint: 'Solo lo ven los talleres en los que reservas.',
  account: 'Cuenta',
  switchTo: { customer: 'Cambiar a cuenta de cliente', staff: 'Cambiar a cuenta de negocio' },
  switchHint: 'Mientras no tengas una reparación ni un taller',
  signOut: 'Cerrar sesión',
  signOutQuestion: '¿Cerrar sesión?',
  signOutHelp:
    'Las reparaciones guardadas se quitan de este dispositivo. Volverán cuando inicies sesión, pero los borradores no.',
};

export const sessions = {
  title: 'Sesiones abiertas',
  help: 'Mira dónde has iniciado sesión',
  thisDevice: 'Este dispositivo',
  otherDevices: 'Otros dispositivos',
  unknown: 'Dispositivo desconocido',
  browserOn: '{{browser}} en {{system}}',
  kind: { app: 'App de Mendlane', browser: 'Navegador web' },
  inUse: 'En uso ahora',
  signedIn: 'Sesión iniciada el {{day}}',
  signedIn_relative: 'Sesión iniciada {{day}}',
  lastUsed: 'Se usó por última vez el {{age}}',
  lastUsed_relative: 'Se usó por última vez {{age}}',
  none: 'No hay otros dispositivos',
  noneHelp: 'Solo tienes la sesión abierta aquí.',
  advice:
    '¿Vas a dejar un teléfono o un portátil en un taller? Cierra aquí su sesión. Si un dispositivo pasa {{days}} días sin uso, la cerramos por ti.',
  one: {
    action: 'Cerrar sesión en {{name}}',
    question: '¿Cerrar sesión en {{name}}?',
    help: 'Pierde el acceso ahora. Sus reparaciones guardadas se quitarán cuando vuelva a conectarse.',
    done: 'Sesión cerrada',
  },
  others: {
    action: 'Cerrar las demás sesiones',
    question: '¿Cerrar las demás sesiones?',
    help: 'Los otros dispositivos pierden el acceso ahora. Esta sesión sigue abierta.',
    done: 'Se cerraron las demás sesiones',
  },
};
