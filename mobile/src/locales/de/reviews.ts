export const rating = {
  number: '{{value, number}}',
  count: '({{value, number}})',
  none: 'Noch unbewertet',
  reviews_one: '{{count, number}} Bewertung',
  reviews_other: '{{count, number}} Bewertungen',
  spoken_one: '{{average}} von 5 Sternen, aus {{count, number}} Bewertung',
  spoken_other: '{{average}} von 5 Sternen, aus {{count, number}} Bewertungen',
  stars_one: '{{count}} Stern',
  stars_other: '{{count}} Sterne',
};

export const reviews = {
  title: 'Bewertungen',
  all: 'Alle Bewertungen',
  none: 'Noch hat niemand diese Werkstatt bewertet',
  noneWith_one: 'Keine Bewertung mit {{count}} Stern',
  noneWith_other: 'Keine Bewertung mit {{count}} Sternen',
  earned: 'Bewerten kann nur, wer hier ein Gerät aus der Reparatur abgeholt hat.',
  counted:
    'Hinter jeder Bewertung steht eine abgeholte Reparatur. Im Schnitt zählt die neueste jedes Kunden.',
  anyStars: 'Alle',
  spread_one: '{{count, number}} Bewertung mit {{stars}} von 5 Sternen',
  spread_other: '{{count, number}} Bewertungen mit {{stars}} von 5 Sternen',
  unnamed: 'Ein Kunde',
  edited: 'Geändert',
  reply: 'Antwort der Werkstatt',
  loadFailed: 'Die Bewertungen ließen sich nicht laden',
  retry: 'Bewertungen laden',
  moreFailed: 'Weitere Bewertungen ließen sich nicht laden',
};

export const reviewRequest = {
  help: 'Bewerten Sie die Reparatur, die Sie am {{date}} abgeholt haben.',
  decline: 'Nein, danke',
};

export const reviewForm = {
  title: 'Reparatur bewerten',
  write: 'Bewertung schreiben',
  writeHelp: 'Helfen Sie anderen bei der Wahl',
  question: 'Wie war es bei {{shop}}?',
  public: {
    title: 'Ihre Bewertung ist öffentlich',
    text: 'Alle sehen Ihre Sterne, Ihren Text, Ihren Vornamen ({{name}}), den Monat, die Geräteart und die Leistung. Die Werkstatt sieht auch, um welche Reparatur es geht.',
  },
  stars: 'Ihre Sterne',
  meanings: {
    stars1: 'Schlecht',
    stars2: 'Mäßig',
    stars3: 'In Ordnung',
    stars4: 'Gut',
    stars5: 'Ausgezeichnet',
  },
  own: 'Ihre Bewertung',
  example: 'Die Arbeit, der Preis, die Wartezeit…',
  hint: 'Sie können sie später über den Servicebericht ändern oder entfernen.',
  post: 'Veröffentlichen',
  posted: 'Danke für Ihre Bewertung',
  edit: 'Ändern oder entfernen',
  hidden: 'Mendlane hat diese Bewertung ausgeblendet. Sie wird weder angezeigt noch gezählt.',
  refused: 'Diese Reparatur lässt sich nicht bewerten.',
  openRepair: 'Reparatur ansehen',
  remove: {
    open: 'Bewertung entfernen',
    title: 'Ihre Bewertung entfernen?',
    text_one:
      'Eine Antwort darauf wird mit entfernt. Neu bewerten können Sie nur bis {{count}} Tag nach der Abholung.',
    text_other:
      'Eine Antwort darauf wird mit entfernt. Neu bewerten können Sie nur bis {{count}} Tage nach der Abholung.',
    confirm: 'Entfernen',
    done: 'Bewertung entfernt',
  },
};

export const receivedReviews = {
  emptyHelp: 'Nach der Abholung bitten wir jeden Kunden um eine Bewertung.',
  ofRecord: 'Bewertung des Kunden',
  record: 'Bericht',
  new: 'Neu',
  unread_one: '{{count, number}} neue Bewertung',
  unread_other: '{{count, number}} neue Bewertungen',
  state: {
    waiting: 'Gemeldet. Sie bleibt sichtbar, bis Mendlane entscheidet.',
    settled: 'Mendlane hat Ihre Meldung geprüft und die Bewertung stehen lassen.',
    hidden: 'Von Mendlane ausgeblendet. Sie wird weder angezeigt noch gezählt.',
    unknown: 'Gemeldet',
  },
};

export const reviewReply = {
  open: 'Antworten',
  edit: 'Antwort ändern',
  title: 'Öffentlich antworten',
  help: 'Ihre Werkstatt kann eine Antwort unter die Bewertung setzen. Nennen Sie keine privaten Daten des Kunden.',
  field: 'Ihre Antwort',
  post: 'Veröffentlichen',
  replace: 'Antwort ersetzen',
  posted: 'Antwort veröffentlicht',
  remove: {
    open: 'Antwort entfernen',
    title: 'Antwort Ihrer Werkstatt entfernen?',
    text: 'Die Bewertung bleibt.',
    confirm: 'Entfernen',
    done: 'Antwort entfernt',
  },
};

export const reviewReport = {
  open: 'Melden',
  title: 'Bewertung melden',
  help: 'Mendlane prüft sie und blendet sie gegebenenfalls aus. Wenige Sterne allein sind kein Grund.',
  reason: 'Grund',
  reasons: {
    abusive: 'Beleidigung oder Hass',
    personal_details: 'Enthält private Daten',
    off_topic: 'Spam oder ohne Bezug zur Reparatur',
    other: 'Etwas anderes',
  },
  note: 'Was sollten wir wissen?',
  send: 'Meldung senden',
  sent: 'Meldung gesendet',
  withdraw: {
    open: 'Meldung zurückziehen',
    title: 'Ihre Meldung zurückziehen?',
    text: 'Mendlane prüft diese Bewertung dann nicht.',
    confirm: 'Zurückziehen',
    done: 'Meldung zurückgezogen',
  },
};
