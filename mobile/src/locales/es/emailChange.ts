export const emailChange = {
  title: 'Cambiar de correo',
  rowHelp: 'Conservas tus reparaciones y tus fichas',
  help: 'Enviaremos un código al nuevo correo y, tras el cambio, un aviso a {{email}}.',
  field: 'Nuevo correo electrónico',
  waiting: {
    title: 'Tienes algo pendiente en tu correo actual',
    text: 'Acepta primero la invitación o añade la reparación pendiente, porque no pasan al nuevo correo.',
  },
  noCode: 'Si ese correo ya tiene una cuenta, recibirá una explicación en lugar de un código.',
  confirm: 'Cambiar correo',
  done: 'Correo cambiado',
};
