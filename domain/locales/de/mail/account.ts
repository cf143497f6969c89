const KEEP_IT_SECRET =
  'Wenn Sie den Code nicht angefordert haben, können Sie diese E-Mail ignorieren. Geben Sie ihn nie weiter: Keine Werkstatt braucht ihn.';

export const signInMail = {
  code: {
    subject: '{{code}} ist Ihr Anmeldecode für Mendlane',
    heading: 'Ihr Anmeldecode',
    body: 'Geben Sie diesen Code in Mendlane ein. Er gilt einmalig und {{minutes}} Minuten lang.',
    footnote: KEEP_IT_SECRET,
  },
  locked: {
    subject: 'Dieses Mendlane-Konto lässt sich nicht öffnen',
    heading: 'Dieses Konto ist gelöscht',
    body: 'Bei einem gelöschten Konto können Sie sich nicht anmelden. Seine Daten werden nach {{days}} Tagen endgültig gelöscht, oder nach spätestens {{latestDays}} Tagen, falls noch ein Gerät in einer Werkstatt ist. Danach können Sie mit dieser Adresse ein neues, leeres Konto eröffnen.',
    footnote: 'Wenn Sie sich nicht anmelden wollten, können Sie diese E-Mail ignorieren.',
  },
} as const;

export const emailChangeMail = {
  code: {
    subject: '{{code}} bestätigt Ihre neue Adresse für Mendlane',
    heading: 'Bestätigen Sie Ihre neue Adresse',
    body: 'Geben Sie diesen Code in Mendlane ein, um Ihr Konto auf diese Adresse umzustellen. Er gilt einmalig und {{minutes}} Minuten lang.',
    footnote: KEEP_IT_SECRET,
  },
  taken: {
    subject: 'Zu dieser Adresse gibt es schon ein Mendlane-Konto',
    heading: 'Diese Adresse ist vergeben',
    body: 'Jemand wollte ein anderes Mendlane-Konto auf diese Adresse umstellen, zu der es schon eines gibt. Es wurde nichts geändert. Zwei Konten lassen sich nicht zusammenführen, und ein gelöschtes Konto behält seine Adresse, bis seine Daten endgültig gelöscht sind.',
    footnote:
      'Wenn Sie das nicht waren, können Sie diese E-Mail ignorieren. Die Person hat nichts von Ihrem Konto erfahren.',
  },
  notice: {
    subject: 'Ihre E-Mail-Adresse bei Mendlane wurde geändert',
    heading: 'Ihre Adresse wurde geändert',
    body: 'Ihr Mendlane-Konto nutzt jetzt {{email}}. Anmeldecodes und Status-E-Mails gehen dorthin, und mit der bisherigen Adresse lässt sich das Konto nicht mehr öffnen.',
    footnote:
      'Wenn Sie das nicht waren, öffnen Sie das Profil auf einem noch angemeldeten Gerät, melden Sie die anderen ab und ändern Sie die Adresse zurück. Oder schreiben Sie an {{support}}.',
  },
} as const;

export const deletionMail = {
  confirmation: {
    subject: 'Ihr Mendlane-Konto ist gelöscht',
    heading: 'Ihr Konto ist gelöscht',
    body: 'Sie wurden überall abgemeldet, und das Konto lässt sich nicht wieder öffnen.',
    erasure: 'Ihre personenbezogenen Daten werden in {{days}} Tagen endgültig gelöscht.',
    erasureWaits:
      'Solange noch ein Gerät in der Werkstatt ist, warten wir mit dem Löschen Ihrer personenbezogenen Daten, höchstens aber {{latestDays}} Tage.',
    keep: 'Bewahren Sie diese E-Mail auf: Sie enthält alles, was Sie zur Abholung brauchen.',
    footnote:
      'Sind die Daten gelöscht, können Sie mit dieser Adresse ein neues, leeres Konto eröffnen. Wenn Sie das nicht veranlasst haben, schreiben Sie an {{support}}.',
  },
  shopClosed: {
    subject: 'Die Werkstatt wurde geschlossen: {{device}} · {{reference}}',
    heading: 'Die Werkstatt wurde geschlossen',
    body: '{{shop}} hat Mendlane verlassen, hat aber noch Ihr Gerät ({{device}}). Nachrichten in der App liest dort niemand mehr. Rufen Sie an oder gehen Sie vorbei, um es zurückzubekommen.',
    footnote: 'Wenn Sie dort niemanden erreichen, schreiben Sie an {{support}}.',
  },
} as const;

export const suspensionMail = {
  imposed: {
    subject: 'Ihr Mendlane-Konto ist für neue Buchungen gesperrt',
    heading: 'Neue Buchungen sind gesperrt',
    body: 'Mendlane hat Ihr Konto für neue Buchungen gesperrt. Offene Reparaturen laufen weiter, und Ihre Berichte bleiben Ihnen erhalten.',
    footnote: 'Wenn Sie das für einen Irrtum halten, schreiben Sie an {{support}}.',
  },
  lifted: {
    subject: 'Sie können wieder auf Mendlane buchen',
    heading: 'Sie können wieder buchen',
    body: 'Die Sperre Ihres Kontos wurde aufgehoben.',
    footnote: 'Bei Fragen schreiben Sie an {{support}}.',
  },
} as const;
