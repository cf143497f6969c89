const toOwner = {
  eyebrow: '{{shop}}',
  button: 'Zu Ihrer Werkstatt',
  footnote:
    'Sie erhalten diese E-Mail als Inhaber von {{shop}}. Fragen? Schreiben Sie an {{support}}.',
} as const;

export const approvalMail = {
  review: {
    subject: 'Neue Werkstatt zu prüfen · {{shop}}',
    heading: 'Eine neue Werkstatt wartet',
    body: "Kunden sehen sie erst, wenn Sie sie in der Datenbankkonsole freischalten: update shops set approved = true where id = '{{shopId}}';",
    footnote:
      'Die Angaben stammen vom Inhaber; bestätigt ist nur die E-Mail-Adresse. Nach der Freischaltung wird er sofort benachrichtigt.',
  },
  approved: {
    ...toOwner,
    subject: 'Ihre Werkstatt ist freigeschaltet',
    heading: 'Ab jetzt sind Sie buchbar',
    body: 'Kunden können {{shop}} jetzt auf Mendlane finden und Reparaturen buchen. Was eingeht, sehen Sie unter „Anfragen“.',
  },
  turnedDown: {
    ...toOwner,
    subject: 'Ihre Werkstatt wurde nicht freigeschaltet',
    heading: 'Wir können Ihre Werkstatt nicht aufnehmen',
    body: 'Wir haben {{shop}} geprüft und nicht freigeschaltet. Kunden können die Werkstatt daher weder finden noch buchen. Um den Grund zu erfahren oder sie erneut prüfen zu lassen, schreiben Sie an {{support}}.',
  },
  suspended: {
    ...toOwner,
    subject: 'Ihre Werkstatt wird nicht mehr angezeigt',
    heading: 'Freischaltung entzogen',
    body: 'Kunden können {{shop}} nicht mehr finden und keine neuen Reparaturen buchen. Offene Reparaturen laufen weiter, und Ihre Berichte bleiben erhalten. Um den Grund zu erfahren oder wieder freigeschaltet zu werden, schreiben Sie an {{support}}.',
  },
} as const;
