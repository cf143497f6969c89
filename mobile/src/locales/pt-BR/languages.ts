export const languages = {
  title: 'Idioma',
  automatic: 'O mesmo do aparelho',
  change: 'Idioma: {{name}}',
  help: '{{name}} · Para o app e seus e-mails',
  failed: 'Esse idioma não carregou. Verifique sua conexão e tente de novo.',
  shop: {
    title: 'Idioma da loja',
    help: '{{name}} · Para impressos e e-mails a clientes de balcão',
  },
};
