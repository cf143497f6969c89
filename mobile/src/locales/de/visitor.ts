export const visitor = {
  signIn: 'Anmelden',
  forBusinesses: 'Für Werkstätten',
  tour: 'So funktioniert Mendlane',
  tourHelp: 'Sehen Sie sich um. Anmelden müssen Sie sich erst für eine Anfrage.',
};

export const signInFor = {
  booking: {
    title: 'Ihre Anfrage an {{shop}} ist bereit',
    text: 'Sie wird nach der Anmeldung gesendet, damit die Werkstatt Ihnen antworten kann.',
  },
  claim:
    'Mit der Anmeldung kommt diese Reparatur in Ihr Konto. Haben Sie der Werkstatt eine E-Mail-Adresse genannt, verwenden Sie diese.',
  link: 'Der Link öffnet sich nach der Anmeldung.',
  business: {
    question: 'Bringen Sie Ihre Werkstatt zu Mendlane',
    help: 'Beginnen Sie mit Ihrer geschäftlichen E-Mail-Adresse. Wir senden einen Code, der Ihr Konto eröffnet.',
    found: {
      title: 'In der Nähe gefunden werden',
      text: 'Kunden sehen Preise, Öffnungszeiten und Bewertungen und buchen rund um die Uhr.',
    },
    queue: {
      title: 'Alles an einem Ort',
      text: 'Ihr Team führt jede Reparatur von der Anfrage bis zur Abholung, und der Kunde sieht jeden Schritt.',
    },
  },
};

export const cannotBook = {
  title: 'Ein Geschäftskonto kann nicht buchen',
  text: '{{email}} ist ein Geschäftskonto, daher wurde Ihre Anfrage an {{shop}} nicht gesendet. Ihre Eingaben bleiben erhalten.',
  carryOn: 'Weiter ohne Buchung',
};

export const sameDevice = {
  title: 'Ist es eines Ihrer gespeicherten Geräte?',
  help: 'Sie haben {{device}} eingegeben. Wählen Sie das gespeicherte Gerät, bleiben seine Reparaturen in einer Historie.',
};
