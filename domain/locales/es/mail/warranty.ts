export const warrantyMail = {
  heading: 'Tu garantía vence pronto',
  body: 'La garantía de {{shop}} por la reparación de tu {{device}} dura hasta el {{date}}. Si la avería ha vuelto, avisa antes de que venza. Si todo va bien, no tienes que hacer nada.',
  button: 'Ver la ficha o avisar de un problema',
} as const;
