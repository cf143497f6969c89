export const editConflict = {
  title: 'Auch auf einem anderen Gerät geändert',
  help: 'Wählen Sie, was gelten soll. Die übrigen Änderungen beider Geräte bleiben erhalten.',
  theirs: 'Auf dem anderen Gerät gespeichert',
  mine: 'Ihre Änderung hier',
  choose: 'Wählen Sie eine Fassung.',
  empty: 'Leer gelassen',
  removed: 'Entfernt',
  closure: 'Schließzeit ab {{day}}',
  pin: 'Pin bei {{lat}}, {{lng}}',
};

export const drafts = {
  message: 'Sie haben diese Nachricht nicht gesendet',
  noMessages:
    'Zu dieser Reparatur sind keine Nachrichten mehr möglich. Kopieren Sie den Text, falls Sie ihn noch brauchen.',
  asAddendum:
    'Diese Reparatur ist abgeschlossen. Sie können den Text zum Bericht nachtragen oder kopieren.',
  resumed: 'Das sind Ihre Änderungen von vorhin. Sie sind noch nicht gespeichert.',
  unfinished: 'Angefangen: {{task}}',
  overtaken:
    'Die Reparatur ist inzwischen weiter. Kopieren Sie den Text, falls Sie ihn noch brauchen.',
  addToRecord: 'Nachtragen',
  discard: 'Verwerfen',
  discardQuestion: 'Ihren Text verwerfen?',
  discardHelp: 'Er lässt sich nicht wiederherstellen.',
  keep: 'Behalten',
};
