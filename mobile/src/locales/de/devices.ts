export const devices = {
  title: 'Meine Geräte',
  help: 'Jedes mit seiner Servicehistorie',
  one: 'Gerät',
  add: 'Gerät hinzufügen',
  edit: 'Gerät bearbeiten',
  editHelp: 'Serviceberichte behalten die Angaben, mit denen sie erstellt wurden.',
  empty: 'Noch keine Geräte',
  emptyHelp:
    'Speichern Sie eines, um schneller zu buchen. Auch Geräte aus Ihren Buchungen erscheinen hier.',
  serial: 'Seriennr. {{serial}}',
  records_zero: 'Noch keine Berichte',
  records_one: '{{count}} Bericht',
  records_other: '{{count}} Berichte',
  open: 'In Arbeit',
  noHistory: 'Noch keine Servicehistorie',
  noHistoryHelp: 'Hier stehen die Reparaturen dieses Geräts, egal von welcher Werkstatt.',
  knownSerial:
    'Diese Seriennummer hat auch Ihr gespeichertes Gerät ({{device}}). Beide teilen sich daher eine Historie.',
  alreadySaved: 'Sie haben schon ein Gerät mit dieser Seriennummer',
  merge: {
    title: 'Mehrfach gespeichert',
    text_one:
      'Ein weiteres Ihrer Geräte hat dieselbe Seriennummer. Führen Sie beide zu einer Historie zusammen.',
    text_other:
      '{{count}} weitere Ihrer Geräte haben dieselbe Seriennummer. Führen Sie alle zu einer Historie zusammen.',
    action: 'Zusammenführen',
    question: 'Mit {{device}} zusammenführen?',
    help: 'Was unten steht, verschwindet aus „Meine Geräte“. Reparaturen und Links werden hierher übertragen. Kein Bericht ändert sich.',
    done: 'Geräte zusammengeführt',
  },
  gone: 'Dieses Gerät ist nicht mehr gespeichert',
  goneHelp: 'Seine Serviceberichte stehen weiter in Ihrer Historie.',
  remove: {
    action: 'Entfernen',
    question: '{{device}} entfernen?',
    help: 'Die Berichte bleiben in Ihrer Historie, und offene Reparaturen laufen weiter. Links zur Historie des Geräts erlöschen, und selbst eingetragene Reparaturen werden gelöscht.',
    keep: 'Behalten',
    done: 'Gerät entfernt',
  },
};
