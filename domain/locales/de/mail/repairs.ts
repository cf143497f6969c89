export const moveMail = {
  submitted: {
    heading: 'Neue Anfrage',
    body: '{{customer}} möchte ein Gerät ({{device}}) bei {{shop}} reparieren lassen.',
  },
  accepted: {
    heading: 'Buchung bestätigt',
    body: '{{shop}} erwartet Ihr Gerät ({{device}}). Sichern Sie vorher Ihre Daten. Mit der Datei im Anhang tragen Sie die Abgabe in Ihren Kalender ein.',
  },
  declined: {
    heading: 'Anfrage abgelehnt',
    body: '{{shop}} kann die Reparatur Ihres Geräts ({{device}}) nicht übernehmen. Sie können dieselbe Anfrage an eine andere Werkstatt senden.',
    button: 'Woanders anfragen',
  },
  cancelled: {
    heading: 'Reparatur storniert',
    body: 'Die mit {{other}} geplante Reparatur ({{device}}) wurde storniert.',
  },
  checked_in: {
    heading: 'Gerät angenommen',
    body: 'Ihr Gerät ({{device}}) ist jetzt bei {{shop}}.',
  },
  diagnosing: {
    heading: 'Die Diagnose läuft',
    body: '{{shop}} sucht den Fehler an Ihrem Gerät ({{device}}).',
  },
  info_needed: {
    heading: 'Ihre Antwort ist gefragt',
    body: '{{shop}} hat eine Rückfrage. Die Arbeit an Ihrem Gerät ({{device}}) ruht, bis Sie antworten.',
    button: 'Der Werkstatt antworten',
  },
  repairing: {
    heading: 'Die Reparatur läuft',
    body: '{{shop}} arbeitet an Ihrem Gerät ({{device}}).',
  },
  ready: {
    heading: 'Abholbereit',
    body: 'Sie können Ihr Gerät ({{device}}) bei {{shop}} abholen. Zeigen Sie dort diesen Code vor.',
  },
  collected: {
    heading: 'Abgeholt',
    body: 'Ihr Gerät ({{device}}) wurde bei {{shop}} abgeholt. Den Servicebericht finden Sie in Ihrer Historie.',
    button: 'Bericht ansehen',
  },
} as const;

export const eventMail = {
  reschedule: {
    staff: {
      heading: 'Abgabe verschoben',
      body: '{{customer}} bringt das Gerät ({{device}}) zu einem neuen Termin.',
    },
    customer: {
      heading: 'Abgabe verschoben',
      body: 'Sie haben einen neuen Abgabetermin bei {{shop}}. Die Datei im Anhang aktualisiert Ihren Kalender.',
    },
  },
  estimate: {
    heading: 'Neuer Kostenvoranschlag',
    body: '{{shop}} hat einen Kostenvoranschlag für Ihr Gerät ({{device}}) erstellt. Bitte geben Sie ihn frei oder lehnen Sie ihn ab.',
  },
  estimate_approved: {
    staff: {
      heading: 'Kostenvoranschlag freigegeben',
      body: '{{shop}} hat erfasst, dass Sie den Kostenvoranschlag freigegeben haben. Falls das nicht stimmt, schreiben Sie der Werkstatt.',
    },
    customer: {
      heading: 'Kostenvoranschlag freigegeben',
      body: '{{customer}} hat den Kostenvoranschlag für das Gerät ({{device}}) freigegeben.',
    },
  },
  estimate_declined: {
    staff: {
      heading: 'Kostenvoranschlag abgelehnt',
      body: '{{shop}} hat erfasst, dass Sie den Kostenvoranschlag abgelehnt haben. Falls das nicht stimmt, schreiben Sie der Werkstatt.',
    },
    customer: {
      heading: 'Kostenvoranschlag abgelehnt',
      body: '{{customer}} hat den Kostenvoranschlag für das Gerät ({{device}}) abgelehnt.',
    },
  },
  decision_withdrawn: {
    heading: 'Entscheidung zurückgenommen',
    body: '{{shop}} hatte versehentlich eine Antwort von Ihnen auf den Kostenvoranschlag erfasst und hat sie zurückgenommen.',
  },
  ready_by: {
    heading: 'Neuer Fertigtermin',
    body: 'Ihr Gerät ({{device}}) ist laut {{shop}} voraussichtlich bis {{date}} fertig.',
  },
  ready_by_withdrawn: {
    heading: 'Fertigtermin zurückgenommen',
    body: '{{shop}} kann noch nicht sagen, wann Ihr Gerät ({{device}}) fertig wird.',
  },
  parts_awaited: {
    heading: 'Warten auf Teile',
    body: '{{shop}} wartet auf Teile für Ihr Gerät ({{device}}). Sie müssen nichts tun.',
  },
  parts_wait_ended: {
    heading: 'Warten auf Teile beendet',
    body: '{{shop}} wartet nicht mehr auf Teile für Ihr Gerät ({{device}}).',
  },
  address_changed: {
    heading: 'Die Werkstatt hat eine neue Adresse',
    body: 'Die Adresse von {{shop}} hat sich geändert. Wenn Sie wegen Ihres Geräts ({{device}}) vorbeikommen, gilt die Adresse unten.',
  },
  drop_off_stranded: {
    heading: 'Sie brauchen einen neuen Abgabetermin',
    body: '{{shop}} hat neue Öffnungszeiten und ist zum Termin für Ihr Gerät ({{device}}) geschlossen. Bitte wählen Sie einen anderen.',
    button: 'Neuen Termin wählen',
  },
  drop_off_restored: {
    heading: 'Ihr Abgabetermin bleibt doch',
    body: '{{shop}} hat die Öffnungszeiten erneut geändert und ist zum Termin für Ihr Gerät ({{device}}) geöffnet.',
  },
  payment_removed: {
    heading: 'Zahlungseintrag entfernt',
    body: '{{shop}} hatte versehentlich eine Zahlung oder Erstattung für Ihr Gerät ({{device}}) erfasst und hat sie entfernt.',
  },
  assigned: {
    heading: 'Ihnen zugewiesen',
    body: 'Jemand aus Ihrem Team hat Ihnen diese Reparatur zugewiesen: {{device}}.',
  },
  intake_corrected: {
    heading: 'Annahme korrigiert',
    body: '{{shop}} hat die Angaben zur Annahme Ihres Geräts ({{device}}) korrigiert.',
  },
  work_corrected: {
    heading: 'Arbeiten oder Rechnung korrigiert',
    body: '{{shop}} hat die Angaben zu den Arbeiten an Ihrem Gerät ({{device}}) korrigiert.',
  },
  addendum: {
    heading: 'Neuer Nachtrag',
    body: '{{other}} hat einen Nachtrag zum Servicebericht des Geräts ({{device}}) geschrieben. Der Bericht selbst bleibt unverändert.',
    button: 'Bericht ansehen',
  },
} as const;

export const reminderMail = {
  unanswered: {
    staff: {
      heading: 'Eine Anfrage wartet',
      body: '{{customer}} wartet noch auf eine Antwort zum Gerät ({{device}}) und fragt jetzt vielleicht woanders an.',
    },
    customer: {
      heading: 'Noch keine Antwort',
      body: '{{shop}} hat Ihre Anfrage ({{device}}) noch nicht beantwortet. Sie können weiter warten oder dieselbe Anfrage an eine andere Werkstatt senden.',
      button: 'Woanders anfragen',
    },
  },
  dropOff: {
    heading: 'Ihr Abgabetermin steht bevor',
    body: '{{shop}} erwartet Ihr Gerät ({{device}}). Sichern Sie vorher Ihre Daten und melden Sie sich von Ihren Konten ab. Senden Sie nie einen Entsperrcode per Nachricht.',
    button: 'Ansehen oder verschieben',
  },
  missed: {
    heading: 'Abgabe verpasst?',
    body: '{{shop}} hat Ihr Gerät ({{device}}) noch nicht angenommen. Ihre Buchung ist weiter offen: Wählen Sie einen neuen Termin oder stornieren Sie. Falls Sie das Gerät doch abgegeben haben, schreiben Sie der Werkstatt.',
    button: 'Neuen Termin wählen',
  },
  uncollected: {
    heading: 'Noch nicht abgeholt',
    body: 'Ihr Gerät ({{device}}) wartet bei {{shop}} auf Sie. Zeigen Sie dort diesen Code vor.',
  },
  unread: {
    heading_one: 'Eine ungelesene Nachricht',
    heading_other: '{{count}} ungelesene Nachrichten',
    all: '{{other}} hat Ihnen zur Reparatur ({{device}}) geschrieben.',
    latest:
      '{{other}} hat Ihnen zur Reparatur ({{device}}) geschrieben. Das sind die neuesten Nachrichten.',
    photo: 'Hat ein Foto gesendet',
    button: 'Lesen und antworten',
  },
} as const;

export const repairMail = {
  subject: '{{heading}}: {{device}} · {{reference}}',
  // Worded as a name, since it also follows a preposition.
  unnamedCustomer: 'Kunde ohne Namen',
  otherSerial: 'Sie weicht von Ihrer Angabe ab. Öffnen Sie die Reparatur, um beide zu vergleichen.',
  unsignedNote: 'Hinweis',
  slot: '{{date}}, {{time}} Ortszeit',
  anyTime: 'Jederzeit',
  noDate: 'Vorerst kein Termin',
  until: 'Bis {{date}}',
  button: {
    view: 'Reparatur ansehen',
    answer: 'Anfrage beantworten',
    review: 'Kostenvoranschlag prüfen',
  },
  footnote: {
    staff:
      'Sie erhalten diese E-Mail, weil Sie bei {{shop}} arbeiten. Bitte antworten Sie in Mendlane: Antworten auf diese E-Mail werden nicht weitergeleitet.',
    customer:
      'Sie erhalten diese E-Mail, weil Sie eine Reparatur bei {{shop}} gebucht haben. Bitte antworten Sie in Mendlane: Antworten auf diese E-Mail werden nicht weitergeleitet.',
  },
  calendar: {
    summary: '{{device}} bei {{shop}} abgeben',
    description: 'Mendlane-Reparatur {{reference}}. Sichern Sie vorher Ihre Daten.',
  },
} as const;
