export const reviewMail = {
  request: {
    text: 'Como foi sua experiência com {{shop}}? Sua avaliação ajuda outras pessoas a escolher.',
    label: 'Escrever avaliação',
  },
  written: {
    heading: 'Nova avaliação',
    body: '{{customer}} avaliou o reparo do {{device}}. Sua loja pode responder publicamente.',
    button: 'Ler e responder',
  },
  stars: '{{name}}, {{stars}} de 5',
  replied: {
    heading: 'Sua avaliação foi respondida',
    body: '{{shop}} respondeu à sua avaliação. Qualquer pessoa pode ler as duas na página da loja.',
    button: 'Ver sua avaliação',
  },
} as const;
