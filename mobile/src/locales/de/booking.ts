export const slots = {
  anyTime: 'Jederzeit',
  shopTime: 'Ortszeit',
  inShopTime: '{{time}} Ortszeit',
  chosen: 'Gewählt: {{slot}}',
  chosenAny: 'Gewählt: Tag und Uhrzeit beliebig',
  chosenNone: 'Noch kein Termin gewählt',
  days: 'Tag',
  times: 'Uhrzeit',
  calendar: 'Datum wählen',
  jump: 'Zu einem Tag springen',
  noneThatDay: 'An diesem Tag gibt es keine Abgabetermine. Wählen Sie einen anderen.',
  none: 'Die Werkstatt hat in den nächsten zwei Wochen nicht geöffnet.',
};

export const booking = {
  title: 'Reparatur buchen',
  limitKept: 'Diese Anfrage wurde nicht gesendet. Ihre Eingaben bleiben für später gespeichert.',
  limitAction: 'Meine Reparaturen',
  suspended: {
    title: 'Ihr Konto ist für neue Buchungen gesperrt',
    text: 'Offene Reparaturen laufen weiter, und Ihre Berichte bleiben Ihnen erhalten. Wenn Sie das für einen Irrtum halten, schreiben Sie uns.',
    reason: 'Begründung',
    subject: 'Zu meinem gesperrten Konto',
  },
  gone: {
    title: 'Diese Werkstatt kann die Buchung nicht mehr annehmen',
    text: 'Wählen Sie eine andere Werkstatt. Ihre bisherigen Eingaben kommen mit.',
    action: 'Andere Werkstatt finden',
  },
  device: {
    removed:
      'Sie haben dieses Gerät entfernt. Mit dieser Buchung steht es wieder unter „Meine Geräte“.',
    question: 'Welches Gerät ist es?',
    saved: 'Ihre Geräte',
    showAll: 'Alle {{total}} Geräte anzeigen',
    another: 'Ein anderes Gerät',
    anotherHelp: 'Wir speichern es fürs nächste Mal.',
    notRepaired: 'Diese Geräteart wird hier nicht repariert',
    kind: 'Geräteart',
    kindsNotTaken: 'Ausgegraute Gerätearten repariert {{shop}} nicht.',
    brand: 'Marke',
    model: 'Modell',
    serial: 'Seriennummer',
    serialHint: 'Sie ordnet den Servicebericht genau diesem Gerät zu.',
  },
  issue: {
    question: 'Was ist defekt?',
    label: 'Problem beschreiben',
    example: 'Was passiert, und seit wann?',
    slot: 'Wunschtermin',
    needed: 'Beschreiben Sie zuerst oben das Problem.',
    slotGone:
      '{{slot}} ist nicht mehr verfügbar. Wählen Sie einen anderen Termin oder fahren Sie mit „Jederzeit“ fort.',
  },
  duplicate: {
    title: 'Für dieses Gerät gibt es schon eine Buchung',
    help: 'Buchen Sie nur erneut, wenn es um ein anderes Gerät oder eine andere Reparatur geht.',
    confirm: 'Trotzdem buchen',
  },
  duplicateUnsent: {
    title: 'Für dieses Gerät gibt es eine nicht gesendete Anfrage',
    help: 'Sie wird durch diese ersetzt.',
    confirm: 'Ersetzen',
  },
  review: {
    question: 'Stimmt alles?',
    shop: 'Werkstatt',
    device: 'Gerät',
    issue: 'Problem',
    next: 'Die Werkstatt bestätigt einen Abgabetermin. Die Buchung ist kostenlos, und bis zur Abgabe können Sie stornieren.',
    signInNext: 'Nach dem Absenden bestätigen Sie Ihre E-Mail-Adresse mit einem Code.',
    submit: 'Absenden',
  },
};

export const follows = {
  again: 'Erneut gebucht nach {{reference}}',
  warranty: 'Garantiefall zu {{reference}}',
  unknown: 'Folgeauftrag zu {{reference}}',
  drop: 'Verweis auf diesen Bericht entfernen',
  open: 'Früheren Bericht öffnen',
  elsewhere: 'Der Bericht stammt von einer anderen Werkstatt',
};

export const queued = {
  title: 'Ihre Anfrage',
  pending: 'Ausstehend',
  waiting: 'Wird gesendet, sobald Sie online sind',
  waitingForServer: 'Wird gesendet, sobald Mendlane antwortet',
  sending: 'Wird an die Werkstatt gesendet…',
  kept: 'Sie ist auf diesem Gerät gespeichert und wird gesendet, während Mendlane geöffnet ist.',
  refused: 'Nicht gesendet',
  refusedHelp:
    'Die Werkstatt hat diese Anfrage nicht erhalten. Sie können sie ändern und erneut absenden oder verwerfen.',
  discard: 'Verwerfen',
  discardQuestion: 'Anfrage verwerfen?',
  discardHelp: 'Beschreibung und Fotos werden von diesem Gerät entfernt.',
  tooLate: 'Die Anfrage ist schon unterwegs.',
  late: {
    told: 'Die Werkstatt hatte die Anfrage schon. Ihre Änderungen folgen als Nachricht.',
    opening: 'Ich habe meine Anfrage geändert:',
    device: 'Gerät: {{device}}',
    slot: 'Wunschtermin: {{slot}}',
  },
};
