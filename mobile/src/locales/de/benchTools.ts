export const assignee = {
  nobody: 'Nicht zugewiesen',
  former: 'Nicht mehr im Team',
  unknown: 'Zugewiesen',
  title: 'Wer ist zuständig?',
  you: '{{name}} (Sie)',
  given: 'Zugewiesen an {{name}}',
  removed: 'Zuweisung aufgehoben',
};

export const parts = {
  waiting: 'Wartet auf Teile',
  help: 'Der Kunde wird informiert und sieht das Datum.',
  label: 'Teile erwartet',
  expected: 'Erwartet: {{day}}',
  due: 'Teile kommen am {{day}}',
  due_relative: 'Teile kommen {{day}}',
  late: 'Teile fällig seit {{day}}',
  withdrawsReadyBy: 'Das liegt nach dem Fertigtermin ({{day}}), der damit zurückgenommen wird.',
  end: 'Warten beenden',
  notice: {
    due: 'Die Werkstatt erwartet sie für {{day}}.',
    late: 'Die Werkstatt wartet noch. Angekündigt waren sie für {{day}}.',
  },
};

export const benchCard = {
  line: '{{name}} · {{reference}}',
  due: 'Fällig am {{day}}',
  due_relative: 'Fällig {{day}}',
  today: 'Heute, {{time}}',
  unclaimed: 'Nicht abgeholt',
  since: {
    today: 'Seit {{time}}',
    yesterday: 'Seit gestern',
    earlier: 'Seit {{day}}',
  },
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
  missed: 'Abgabe verpasst',
  awaitingReply: 'Antwort offen',
};

export const savedReplies = {
  title: 'Textbausteine',
  help: 'Was Sie Kunden oft schreiben, fürs ganze Team',
  besideButton: 'Nachricht',
  pick: 'Wählen Sie einen, um ihn in Ihre Nachricht einzufügen.',
  empty: 'Noch keine Textbausteine',
  emptyHelp:
    'Speichern Sie, was Sie oft schreiben. Bei jeder Nachricht an Kunden genügt dann ein Fingertipp.',
  add: 'Neuer Textbaustein',
  edit: 'Textbaustein bearbeiten',
  name: 'Kurzname',
  nameHint: 'Nur für Ihr Team sichtbar.',
  text: 'Text',
  saved: 'Für Ihr Team gespeichert',
  needsConnection: 'Textbausteine lassen sich nur online ändern.',
  conflict: 'Jemand im Team hat ihn so geändert. Beim Speichern wird diese Fassung ersetzt.',
  remove: {
    action: 'Textbaustein entfernen',
    title: '„{{title}}“ entfernen?',
    help: 'Er wird für das ganze Team entfernt. Gesendete Nachrichten bleiben.',
    confirm: 'Entfernen',
    done: 'Textbaustein entfernt',
  },
};

export const reachPhone = {
  given: 'Erreichbar unter {{phone}}',
  offer: 'Damit die Werkstatt Sie auch ohne Ihr Handy erreicht.',
  first: 'Die Werkstatt ruft zuerst diese Nummer an.',
  title: 'Zweite Nummer für diese Reparatur',
  help: {
    customer:
      'Festnetz, Büro oder die Nummer von Freunden. Nur diese Werkstatt erhält sie und ruft dort zuerst an.',
    staff: 'Falls das einzige Telefon des Kunden bei Ihnen liegt.',
  },
  field: 'Zweite Nummer',
  hint: 'Zum Entfernen leer lassen.',
  add: 'Rückrufnummer angeben',
  change: 'Zweite Nummer ändern',
  callFirst: '{{phone}} · für diese Reparatur',
  callOwn: 'Hauptnummer anrufen',
  takenBack: 'Bitte nutzen Sie die zweite Nummer nicht mehr.',
  saved: 'Nummer gespeichert',
  removed: 'Nummer entfernt',
};

export const notifyLevel = {
  label: 'Welche E-Mails',
  all: 'Alle Neuigkeiten',
  needed: 'Nur wenn ich gefragt bin',
  neededHelp: {
    customer: 'Rückfragen, Kostenvoranschläge, Abgabe, Abholung und verpasste Nachrichten',
    staff: 'Anfragen, Antworten und verpasste Nachrichten, sofern niemand anderes zuständig ist',
  },
};
