export const languages = {
  title: 'Sprache',
  automatic: 'Wie dieses Gerät',
  change: 'Sprache: {{name}}',
  help: '{{name}} · Für die App und Ihre E-Mails',
  failed:
    'Die Sprache ließ sich nicht laden. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  shop: {
    title: 'Sprache der Werkstatt',
    help: '{{name}} · Für Ausdrucke, Belege und E-Mails an Laufkunden',
  },
};
