export const plans = {
  needsConnection: 'Das lässt sich nur online ändern.',
  note: { customer: 'Hinweis an die Werkstatt', staff: 'Hinweis an den Kunden' },
  reschedule: {
    action: 'Verschieben',
    title: 'Neuen Abgabetermin wählen',
    current: 'Bisher: {{slot}}',
    slot: 'Neuer Abgabetermin',
    choose: 'Wählen Sie einen anderen Termin.',
    done: 'Abgabe verschoben',
  },
  estimate: {
    set: 'Kostenvoranschlag senden',
    revise: 'Kostenvoranschlag ändern',
    help: 'Der Kunde gibt ihn frei oder lehnt ihn ab.',
    same: 'Das ist der aktuelle Kostenvoranschlag. Geben Sie einen anderen Betrag ein.',
    confirm: 'An Kunden senden',
    done: 'Der Kunde hat Ihren Kostenvoranschlag',
  },
  readyBy: {
    set: 'Fertigtermin nennen',
    revise: 'Fertigtermin ändern',
    help: 'Sagen Sie dem Kunden, wann das Gerät fertig wird.',
    label: 'Fertig bis',
    brief: 'Fertig bis {{day}}',
    wasDue: 'Fällig seit {{day}}',
    today: 'Heute',
    tomorrow: 'Morgen',
    inDays_one: 'In {{count}} Tag',
    inDays_other: 'In {{count}} Tagen',
    remove: 'Termin entfernen',
    done: 'Der Kunde wurde informiert',
  },
};

export const visit = {
  stranded: {
    title: 'Sie brauchen einen neuen Abgabetermin',
    text: '{{shop}} hat neue Öffnungszeiten, und Ihr Termin ({{slot}}) liegt jetzt außerhalb.',
  },
  missed: {
    title: 'Abgabe verpasst?',
    text: 'Der Termin ({{slot}}) ist vorbei, Ihre Buchung ist aber noch offen. Falls Sie das Gerät doch abgegeben haben, schreiben Sie der Werkstatt.',
  },
  newTime: 'Neuen Termin wählen',
  needsConnection: 'Einen Termin können Sie nur online wählen.',
  newAddress: 'Die Werkstatt hat eine neue Adresse',
  readyByPassed: 'Der Fertigtermin ({{day}}) gilt nicht mehr',
};
