export const privacy = {
  title: 'Privacidad',
  help: 'Qué datos recopilamos y quién los ve',
  link: 'Privacidad y tus datos',
  heading: 'Solo lo que necesita una reparación',
  summary: 'Sin anuncios ni rastreo. Todo viaja cifrado.',
  collected: 'Qué recopilamos',
  account: {
    title: 'Tu cuenta',
    text: 'Tu nombre, tu correo y, si lo indicas, tu teléfono. Los anteriores solo se guardan para poder encontrarlos cuando elimines tus datos. También el nombre de cada dispositivo con tu sesión abierta y cuándo se usó por última vez.',
  },
  repairs: {
    title: 'Tus reparaciones',
    text: 'Tus dispositivos y sus números de serie, incluidos los anteriores, las reparaciones que añades, las averías que describes, tus fotos y mensajes, y cada paso y precio. En este dispositivo queda una copia hasta que cierres sesión.',
  },
  business: {
    title: 'Tu taller, si trabajas en uno',
    text: 'Sus datos, que puede ver cualquier cliente, su equipo y lo que escribes en sus reparaciones. Tu equipo ve tu nombre y tu correo. Los clientes ven tu nombre en lo que escribes.',
  },
  location: {
    title: 'Tu ubicación, si lo permites',
    text: 'Se redondea a unos 100 metros en tu dispositivo y luego se envía para buscar talleres cercanos. Nunca la guardamos ni la registramos.',
  },
  seenBy: 'Qué ven los demás',
  shops: {
    title: 'Los talleres en los que reservas',
    text: 'Su equipo ve tu nombre, tu teléfono y esa reparación, y puede tomar sus propias notas sobre ella. No ve tu correo, tu ubicación ni tus reparaciones en otros talleres.',
  },
  reviews: {
    title: 'Cualquiera, si escribes una reseña',
    text: 'Se muestran tus estrellas, tu comentario, tu nombre sin apellidos, el mes, el tipo de dispositivo y el servicio. Puedes editarla o eliminarla cuando quieras.',
  },
  buyers: {
    title: 'Quien tenga un enlace que compartas',
    text: 'Ve las reparaciones de ese dispositivo y el final de su número de serie, pero no tu nombre, los precios, los mensajes ni las fotos. Puedes anular un enlace cuando quieras.',
  },
  maps: {
    title: 'El proveedor de mapas',
    text: 'En un teléfono, Apple o Google dibuja el mapa y ve la zona en pantalla, que puede ser donde estás. En el navegador, el mapa es nuestro. “Cómo llegar” pasa la dirección o el marcador del taller a tu app de mapas.',
  },
  scanner: {
    title: 'El escáner de etiquetas en Android',
    text: 'Cuando el personal de un taller escanea una etiqueta, ML Kit de Google la lee en el teléfono. Google recibe datos técnicos del teléfono y del rendimiento del escáner, nunca la imagen ni el código.',
  },
  crashes: {
    title: 'Informes de errores',
    text: 'Cuando la app del teléfono falla, Firebase Crashlytics de Google recibe el error, el modelo y el sistema del teléfono y un identificador de instalación. De ti solo recibe tu identificador de usuario, nunca tu nombre ni nada que hayas escrito.',
  },
  mail: {
    title: 'Nuestro proveedor de correo',
    text: 'Lleva a tu correo los códigos de acceso y los avisos de tus reparaciones. Puedes desactivar los avisos en Perfil.',
  },
  deleting: 'Si eliminas tus datos',
  choices: 'Tus opciones',
};

export const myData = {
  title: 'Tu información',
  download: 'Descargar mis datos',
  downloadHelp: 'Todo lo que guardamos sobre ti, en un archivo ZIP',
  preparing: 'Reuniendo tus datos…',
};
