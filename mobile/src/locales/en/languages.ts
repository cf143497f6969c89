export const languages = {
  title: 'Language',
  automatic: 'Same as this device',
  change: 'Language: {{name}}',
  help: '{{name}} · For the app and your e-mails',
  failed: 'That language didn’t load. Check your connection and try again.',
  shop: {
    title: 'Shop language',
    help: '{{name}} · For slips, tags, receipts, the poster and e-mails to walk-ins',
  },
};
