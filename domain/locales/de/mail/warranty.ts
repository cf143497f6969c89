export const warrantyMail = {
  heading: 'Ihre Garantie endet bald',
  body: 'Die Garantie von {{shop}} auf die Reparatur Ihres Geräts ({{device}}) läuft bis {{date}}. Ist der Fehler wieder da, melden Sie ihn bis dahin. Wenn alles funktioniert, müssen Sie nichts tun.',
  button: 'Bericht ansehen oder Problem melden',
} as const;
