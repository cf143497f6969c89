export const warrantyMail = {
  heading: 'Sua garantia vence em breve',
  body: 'A garantia de {{shop}} para o reparo do seu {{device}} vale até {{date}}. Se o defeito voltou, avise até lá. Se está tudo certo, não é preciso fazer nada.',
  button: 'Ver o registro ou relatar um problema',
} as const;
