export const bill = {
  title: 'Rechnung',
  money: 'Kosten',
  edit: 'Ändern',
  editNamed: 'Rechnung ändern',
  none: 'Noch keine Rechnung',
  estimate: 'Kostenvoranschlag',
  estimateStates: {
    unanswered: 'Unbeantwortet',
    lapsed: 'Verfallen',
    approved: 'Freigegeben',
    declined: 'Abgelehnt',
  },
  estimateWithTax: 'Der ganze zu zahlende Betrag, {{label}} inbegriffen.',
  paymentRow: '{{kind}} · {{method}}, {{day}}',
  paymentBrief: '{{amount}} · {{method}}',
  balance: {
    open: { due: 'Bei Abholung fällig', owed: 'Zu erstatten', settled: 'Vollständig bezahlt' },
    counter: { due: 'Jetzt kassieren', owed: 'Jetzt erstatten', settled: 'Vollständig bezahlt' },
    closed: {
      due: 'Bei Abholung unbezahlt',
      owed: 'Bei Abholung nicht erstattet',
      settled: 'Vollständig bezahlt',
    },
    brief: { due: '{{amount}} offen', owed: '{{amount}} zu erstatten', settled: 'Bezahlt' },
  },
  noChargeHelp: 'Im Bericht steht dann, dass die Reparatur kostenlos war.',
  chargeNeeded: 'Fügen Sie eine Position hinzu oder wählen Sie „Kostenlos“.',
  startedFrom: {
    estimate: 'Aus dem Kostenvoranschlag übernommen.',
    price: 'Aus dem Preis übernommen, den der Kunde gesehen hat.',
  },
  firstLine: 'Reparatur',
  lineOrigin: 'Herkunft, Position {{line}}',
  addDiscount: 'Rabatt geben',
  discount: 'Rabatt ({{currency}})',
  currentTax: 'Aktuelle Steuer der Werkstatt verwenden',
  services: 'Leistungen',
  workDoneHint: 'Für den Kunden. Er entscheidet, ob Käufer das sehen.',
  summary: 'Für künftige Besitzer',
  summaryHint: 'Ein Satz dazu, was gemacht wurde. Ohne Namen und Privates.',
  heldMoney: {
    staff:
      '{{amount}} sind als bezahlt erfasst. Wenn Sie das Geld zurückgeben, erfassen Sie zuerst die Erstattung.',
    customer:
      'Sie haben {{amount}} bezahlt. Bitten Sie die Werkstatt um Erstattung, bevor Sie stornieren.',
  },
};

export const payments = {
  note: 'Zahlung erfassen',
  help: 'Mendlane wickelt keine Zahlungen ab. Der Kunde sieht, was Sie erfassen.',
  amount: 'Betrag ({{currency}})',
  method: { payment: 'Zahlungsart', refund: 'Art der Erstattung' },
  notYet: { payment: 'Noch nicht bezahlt', refund: 'Noch nicht erstattet' },
  confirm: { payment: 'Zahlung speichern', refund: 'Erstattung speichern' },
  aboveDue: 'Das sind {{amount}} mehr, als offen ist.',
  part: 'Teilzahlung erfassen',
  remove: {
    title: 'Falschen Eintrag entfernen',
    help: 'Beide Schritte bleiben im Verlauf, und der Kunde wird informiert. Danach können Sie den Betrag neu erfassen.',
    choose: 'Wählen Sie den falschen Eintrag.',
    confirm: 'Entfernen',
  },
};

export const handBack = {
  noCode: 'Kein Code?',
  nothingSaved:
    'Noch ist nichts erfasst, auch keine Zahlung. Korrigieren oder löschen Sie den Code.',
};

export const corrections = {
  work: 'Arbeiten oder Rechnung korrigieren',
  intake: 'Annahme korrigieren',
  intakeParts: 'Seriennummer, Zustand, Zubehör und Fotos',
  help: 'Der Kunde sieht jede Korrektur im Verlauf.',
  confirm: 'Korrektur speichern',
  changed: 'Geändert: {{parts}}',
  addMine: 'Meine ergänzen',
  discardMine: 'Meine verwerfen',
  addHelp:
    'Ihre Eingaben sind noch nicht gespeichert. Ergänzen Sie damit das Vorhandene und prüfen Sie alles vor dem Speichern.',
  joined: 'Ihre Änderungen stehen jetzt neben den anderen. Bitte prüfen und speichern.',
  theirSerial: 'Als Seriennummer wurde inzwischen {{serial}} gespeichert.',
};

export const taxForm = {
  kind: 'Steuer auf Rechnungen',
  none: { title: 'Keine Steuer', text: 'Rechnungen weisen keine Steuer aus.' },
  added: { title: 'Kommt hinzu', text: 'Ihre Preise sind Nettopreise.' },
  included: { title: 'Im Preis enthalten', text: 'Ihre Preise sind Bruttopreise.' },
  label: 'Name der Steuer',
  labelHint: 'So steht er auf Rechnungen, etwa MwSt. oder USt.',
  percent: 'Steuersatz (%)',
  appliesTo: 'Gilt für',
  scopes: { all: 'Teile und Arbeit', parts: 'Nur Teile' },
  number: 'Steuernummer',
  numberHint: 'Steht auf Ihren Belegen, nicht auf Ihrer Seite.',
};
