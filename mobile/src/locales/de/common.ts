export const common = {
  appName: 'Mendlane',
  pageTitle: '{{title}} · Mendlane',
  back: 'Zurück',
  close: 'Schließen',
  next: 'Weiter',
  continue: 'Weiter',
  save: 'Speichern',
  saved: 'Gespeichert',
  edit: 'Ändern',
  editNamed: '{{name}} ändern',
  notNow: 'Nicht jetzt',
  tryAgain: 'Erneut versuchen',
  loading: 'Wird geladen',
  optional: 'Optional',
  choose: 'Wählen',
  unknown: 'Sonstiges',
  search: 'Suchen',
  clearSearch: 'Suche löschen',
  noMatches: 'Keine Treffer.',
  step: 'Schritt {{step}} von {{total}}',
  listSeparator: ', ',
  counter: '{{used}} / {{limit}}',
  unread_one: '{{count}} ungelesene Neuigkeit',
  unread_other: '{{count}} ungelesene Neuigkeiten',
  unsaved: {
    title: 'Ohne Speichern verlassen?',
    text: 'Ihre Änderungen gehen verloren.',
    stay: 'Weiter bearbeiten',
    leave: 'Verwerfen',
  },
  otherTab: {
    title: 'Mendlane ist in einem anderen Tab geöffnet',
    text: 'Es läuft immer nur in einem Tab, damit Ihre gespeicherten Reparaturen aktuell bleiben.',
    reclaim: 'Hier verwenden',
  },
};

export const failure = {
  loadTitle: 'Das ließ sich nicht laden',
  unexpected: 'Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.',
  offline: {
    title: 'Sie sind offline',
    text: 'Dafür ist eine Verbindung nötig. Versuchen Sie es erneut, sobald Sie online sind.',
  },
  unreachable: {
    title: 'Mendlane antwortet nicht',
    text: 'Vielleicht gibt es eine Störung, das Zertifikat ist ungültig oder dieses Netzwerk verlangt eine Anmeldung.',
  },
  timeout: {
    title: 'Mendlane antwortet nicht',
    text: 'Die Antwort kam nicht rechtzeitig. Bitte versuchen Sie es erneut.',
  },
  trouble: { title: 'Mendlane hat eine Störung' },
  updating: { title: 'Wird aktualisiert' },
  unconfirmed: {
    title: 'Beim letzten Abruf war hier nichts',
    text: 'Inzwischen gibt es vielleicht Neues.',
    action: 'Erneut abrufen',
  },
  savedData: '{{cause}}. Sie sehen, was am {{age}} gespeichert wurde.',
  savedData_relative: '{{cause}}. Sie sehen, was {{age}} gespeichert wurde.',
  noDialler: 'Dieses Gerät kann nicht telefonieren. Die Nummer lautet {{phone}}.',
  noMail: 'Es ließ sich keine E-Mail-App öffnen. Schreiben Sie an {{address}}.',
  noBrowser: 'Kein Browser konnte {{url}} öffnen.',
  noMaps: 'Es ließ sich keine Karten-App öffnen.',
};

export const time = {
  today: 'heute',
  tomorrow: 'morgen',
  yesterday: 'gestern',
  justNow: 'gerade eben',
  minutesAgo: 'vor {{count}} Min.',
  hoursAgo: 'vor {{count}} Std.',
  dayAndTime: '{{day}}, {{time}}',
  weekdays: {
    mon: 'Montag',
    tue: 'Dienstag',
    wed: 'Mittwoch',
    thu: 'Donnerstag',
    fri: 'Freitag',
    sat: 'Samstag',
    sun: 'Sonntag',
  },
};

export const units = {
  km: '{{value, number}} km',
  mi: '{{value, number}} mi',
  money: '{{value, currency}}',
  percent: '{{value, number(style: percent)}}',
};
