export const walkInMail = {
  link: {
    heading: 'Verfolgen Sie Ihre Reparatur',
    body: '{{shop}} hat eine Reparatur für Ihr Gerät ({{device}}) angelegt. Sie können sie ohne Konto verfolgen. Melden Sie sich dort an, um der Werkstatt zu schreiben und den Bericht aufzubewahren.',
    button: 'Reparatur verfolgen',
  },
  offer: {
    heading: 'Ist das Ihre Reparatur?',
    body: '{{shop}} hat eine Reparatur für Ihr Gerät ({{device}}) angelegt. Übernehmen Sie sie in Ihr Konto, um auf dem Laufenden zu bleiben, der Werkstatt zu schreiben und den Bericht aufzubewahren.',
    button: 'Reparatur ansehen',
  },
  collected: {
    heading: 'Abgeholt',
    body: 'Ihr Gerät ({{device}}) wurde bei {{shop}} abgeholt. Melden Sie sich an, um den Servicebericht aufzubewahren und die Werkstatt zu bewerten.',
    button: 'Bericht aufbewahren',
  },
  footnote:
    'Sie erhalten diese E-Mail, weil {{shop}} auf Mendlane eine Reparatur für Sie angelegt hat. Ist es nicht Ihre, können Sie diese E-Mails abbestellen. Antworten auf diese E-Mail werden nicht weitergeleitet.',
} as const;

export const tracking = {
  eyebrow: 'Reparatur {{reference}}',
  status: 'Status',
  dropOff: 'Abgabe',
  readyBy: 'Fertig bis',
  partsDue: 'Teile erwartet',
  waitingForParts: 'Die Werkstatt wartet auf Teile für Ihr Gerät.',
  estimate: 'Kostenvoranschlag',
  due: 'Offener Betrag',
  progress: 'Fortschritt',
  stages: { accepted: 'Gebucht', checked_in: 'Annahme', repairing: 'Reparatur', ready: 'Fertig' },
  now: {
    submitted: 'Ihre Anfrage liegt der Werkstatt vor.',
    accepted: 'Die Werkstatt erwartet Ihr Gerät. Sichern Sie vorher Ihre Daten.',
    checked_in: 'Die Werkstatt hat Ihr Gerät und sieht es sich bald an.',
    diagnosing: 'Die Werkstatt sucht den Fehler.',
    info_needed:
      'Die Werkstatt hat eine Rückfrage. Melden Sie sich zum Antworten an oder wenden Sie sich direkt an sie.',
    repairing: 'Die Werkstatt arbeitet an Ihrem Gerät.',
    ready: 'Ihr Gerät ist abholbereit.',
    collected: 'Ihr Gerät wurde abgeholt.',
    cancelled: 'Diese Reparatur wurde storniert.',
    declined: 'Die Werkstatt konnte diese Reparatur nicht übernehmen.',
  },
  answered: 'Die Werkstatt hat Ihre Antwort erfasst und macht bald weiter.',
  estimateOpen:
    'Ihre Antwort zum Kostenvoranschlag steht noch aus. Melden Sie sich dafür an oder wenden Sie sich an die Werkstatt.',
  shopClosed:
    'Diese Werkstatt hat Mendlane verlassen, daher wird diese Seite nicht mehr aktualisiert. Bitte wenden Sie sich direkt an die Werkstatt.',
  call: '{{phone}} anrufen',
  claim: {
    open: {
      button: 'Anmelden und schreiben',
      note: 'Mit der Anmeldung übernehmen Sie diese Reparatur in Ihr Mendlane-Konto, und dieser Link erlischt. Das ist kostenlos, und eine E-Mail-Adresse genügt.',
    },
    closed: {
      button: 'Anmelden und Bericht aufbewahren',
      note: 'Mit der Anmeldung übernehmen Sie diesen Servicebericht samt Garantie in Ihr Mendlane-Konto, und dieser Link erlischt.',
    },
  },
  ended: {
    heading: 'Dieser Link gilt nicht mehr',
    body: 'Wenn Sie sich darüber angemeldet haben, ist die Reparatur jetzt in Ihrem Konto.',
    note: 'Andernfalls bitten Sie die Werkstatt um einen neuen Link.',
    button: 'Mendlane öffnen',
  },
} as const;

export const contactUnsubscribe = {
  on: {
    heading: 'Status-E-Mails abbestellen?',
    body: 'Wir schreiben Ihnen dann nicht mehr zu Reparaturen, die {{shop}} anlegt, auch nicht, wenn ein Gerät fertig ist.',
    note: 'Der Link zu Ihrer Reparatur gilt weiterhin.',
  },
  off: {
    heading: 'Status-E-Mails sind abbestellt',
    body: 'Wir schreiben Ihnen nicht mehr zu Reparaturen, die {{shop}} anlegt.',
    note: 'Übernehmen Sie eine Reparatur in ein Mendlane-Konto, gelten dessen Einstellungen.',
  },
} as const;
