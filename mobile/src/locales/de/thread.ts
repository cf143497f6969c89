export const thread = {
  title: 'Nachrichten',
  empty: {
    customer: 'Noch keine Nachrichten. Hier können Sie der Werkstatt Fragen zur Reparatur stellen.',
    staff: 'Noch keine Nachrichten. Was Sie hier schreiben, geht an den Kunden.',
    unconfirmed: 'Beim letzten Abruf gab es keine Nachrichten.',
  },
  compose: { customer: 'An die Werkstatt', staff: 'An den Kunden' },
  send: 'Senden',
  earlier: 'Frühere Nachrichten',
  marks: { pending: 'Ausstehend', refused: 'Nicht gesendet', sent: 'Gesendet', read: 'Gelesen' },
  discard: 'Verwerfen',
  discardQuestion: 'Nachricht verwerfen?',
  discardHelp: 'Sie wurde nie gesendet und lässt sich nicht wiederherstellen.',
  keep: 'Behalten',
};

export const unsent = {
  refused: {
    booking: 'Ihre Buchung bei {{name}} wurde nicht gesendet',
    message: 'Ihre Nachricht zu {{name}} wurde nicht gesendet',
    closedRepair: 'Ihre Nachricht zu einer abgeschlossenen Reparatur wurde nicht gesendet',
  },
  bookings_one: '{{count}} Buchung ist nicht gesendet',
  bookings_other: '{{count}} Buchungen sind nicht gesendet',
  messages_one: '{{count}} Nachricht ist nicht gesendet',
  messages_other: '{{count}} Nachrichten sind nicht gesendet',
  lostAtSignOut_one: 'Beim Abmelden wird sie endgültig gelöscht.',
  lostAtSignOut_other: 'Beim Abmelden werden sie endgültig gelöscht.',
};
