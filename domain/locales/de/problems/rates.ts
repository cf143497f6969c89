export const rates = {
  too_fast: 'Das war viel auf einmal. Warten Sie kurz und versuchen Sie es dann erneut.',
  server_busy: 'Mendlane ist gerade ausgelastet. Versuchen Sie es in ein paar Sekunden erneut.',
  exports_under_way:
    'Ihre anderen Dateien sind noch unterwegs. Versuchen Sie es erneut, sobald eine da ist.',
  held_call_limit: 'Eine Sitzung kann höchstens {{count}} Aufrufe gleichzeitig offen halten.',
  daily_booking_limit: 'Mehr als {{limit}} Buchungen pro Tag sind nicht möglich. $t(retry)',
  daily_upload_limit: 'Mehr als {{limit}} Fotos pro Tag sind nicht möglich. $t(retry)',
  message_limit:
    'Jede Seite kann zu einer Reparatur höchstens {{count}} Nachrichten senden. Bitte rufen Sie stattdessen an.',
  event_limit:
    'Jede Seite kann eine Reparatur höchstens {{count}}-mal ändern. Weiterführen und abschließen lässt sie sich trotzdem.',
} as const;
