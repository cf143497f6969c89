export const panes = {
  keys: 'Mit den Pfeiltasten gehen Sie durch die Liste, mit Esc schließen Sie die Ansicht.',
  shops: {
    name: 'Liste der Werkstätten',
    title: 'Hier erscheint die Werkstatt',
    text: 'Wählen Sie eine, um Preise, Öffnungszeiten und Bewertungen zu sehen und zu buchen.',
  },
  repairs: {
    name: 'Liste der Reparaturen',
    title: 'Hier erscheint Ihre Reparatur',
    text: 'Wählen Sie eine, um den Stand zu sehen und der Werkstatt zu schreiben.',
  },
  history: {
    name: 'Liste früherer Reparaturen',
    title: 'Hier erscheint der Servicebericht',
    text: 'Wählen Sie eine Reparatur, um Arbeiten, Kosten und Garantie zu sehen.',
  },
  devices: {
    name: 'Liste der Geräte',
    title: 'Hier erscheint Ihr Gerät',
    text: 'Wählen Sie eines, um seine Reparaturen zu sehen oder seine Historie zu teilen.',
  },
  queue: {
    name: 'Liste der Anfragen',
    title: 'Hier erscheint die Anfrage',
    text: 'Wählen Sie eine aus. Dann können Sie bestätigen, ablehnen oder nachfragen.',
  },
  bench: {
    name: 'Liste der Reparaturen in Arbeit',
    title: 'Hier erscheint die Reparatur',
    text: 'Wählen Sie eine aus der Liste, suchen Sie danach oder scannen Sie das Etikett.',
  },
  records: {
    name: 'Liste der Berichte',
    title: 'Hier erscheint der Bericht',
    text: 'Wählen Sie einen, um Arbeiten, Rechnung und Nachrichten zu sehen.',
  },
  stranded: {
    name: 'Liste der Abgabetermine',
    title: 'Hier erscheint die Reparatur',
    text: 'Wählen Sie einen Termin, um die Reparatur zu sehen und dem Kunden zu schreiben.',
  },
  ownShop: {
    name: 'Werkstattmenü',
    title: 'Hier erscheinen die Seiten Ihrer Werkstatt',
    text: 'Wählen Sie Preise, Bewertungen, das Team oder eine Einstellung.',
  },
  updates: {
    name: 'Liste der Neuigkeiten',
    title: 'Hier erscheint die Reparatur',
    text: 'Wählen Sie eine Neuigkeit, um die Reparatur dazu zu sehen.',
  },
  profile: {
    name: 'Profilmenü',
    title: 'Hier erscheinen die Seiten Ihres Kontos',
    text: 'Sehen Sie, wo Sie angemeldet sind oder wie wir mit Ihren Daten umgehen.',
  },
} as const;
