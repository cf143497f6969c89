export const languages = {
  title: 'Idioma',
  automatic: 'El de este dispositivo',
  change: 'Idioma: {{name}}',
  help: '{{name}} · Para la app y tus correos',
  failed: 'No se pudo cargar ese idioma. Revisa tu conexión y vuelve a intentarlo.',
  shop: {
    title: 'Idioma del taller',
    help: '{{name}} · Para impresos y correos a clientes de mostrador',
  },
};
