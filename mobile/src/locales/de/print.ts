export const print = {
  title: 'Drucken',
  menu: 'Drucken',
  needsConnection: 'Drucken können Sie nur online.',
  saved: 'Als PDF gespeichert. Öffnen Sie es zum Drucken.',
  paper: {
    title: 'Papier für Abholscheine',
    help: 'Gilt für dieses Gerät',
    sheet: 'A4 oder Letter',
    roll: '80-mm-Rolle',
  },
  slip: {
    title: 'Abholschein',
    help: 'Für den Kunden, mit Ihren Bedingungen und einem Code zum Verfolgen der Reparatur',
    action: 'Abholschein drucken',
    file: 'Abholschein {{reference}}',
    failed:
      'Der Abholschein wurde nicht gedruckt. Versuchen Sie es in der Reparatur über „Drucken“ erneut.',
  },
  tag: {
    title: 'Geräteetikett',
    help: '62 mm breit. Ein Scan öffnet diese Reparatur',
    action: 'Etikett drucken',
    file: 'Etikett {{reference}}',
  },
  poster: {
    action: 'Plakat drucken',
    help: 'Mit einem QR-Code, der zu Ihrer Seite führt',
    unapproved: 'Der QR-Code gilt, sobald Ihre Werkstatt freigeschaltet ist',
    file: 'Plakat für {{shop}}',
  },
} as const;

export const receipt = {
  save: 'Beleg speichern',
  print: 'Beleg drucken',
  file: 'Beleg {{number}} {{reference}}',
} as const;

export const scan = {
  title: 'Etikett scannen',
  help: 'Richten Sie die Kamera auf ein Etikett oder einen Abholschein.',
  reference: 'Oder Auftragsnummer eingeben',
  referenceHint: 'Hier funktioniert auch ein USB- oder Bluetooth-Scanner.',
  open: 'Reparatur öffnen',
  closeFirst: 'Schließen Sie zuerst diese Ansicht und scannen Sie dann erneut.',
  notFound: 'Keine Reparatur gefunden',
  home: 'Zum Start',
  camera: {
    denied: {
      title: 'Kein Zugriff auf die Kamera',
      text: 'Erlauben Sie ihn für Mendlane in den Einstellungen oder geben Sie unten die Auftragsnummer ein.',
    },
    unavailable: {
      title: 'Die Kamera startet nicht',
      text: 'Vielleicht gibt es keine, oder eine andere App nutzt sie. Sie können unten die Auftragsnummer eingeben.',
    },
    retry: 'Kamera neu starten',
  },
} as const;
