export const shopToday = {
  title: 'Die Werkstatt heute',
  changed: 'Diese Angaben haben sich seit der Reparatur geändert.',
  standing: {
    unlisted: 'Sie nimmt auf Mendlane zurzeit keine Buchungen an.',
    closed: 'Sie hat Mendlane verlassen. Das sind die Angaben aus Ihrem Bericht.',
    unknown: 'Sie nimmt zurzeit vielleicht keine Buchungen an.',
  },
};

export const writtenClaim = {
  title: 'Garantiefall melden',
  because: {
    unlisted: 'Die Werkstatt nimmt keine Buchungen an',
    closed: 'Die Werkstatt hat Mendlane verlassen',
    suspended: 'Ihr Konto ist für Buchungen gesperrt',
    atLimit: 'Sie haben zu viele offene Reparaturen für eine weitere Buchung',
  },
  sent: 'Ihre Garantie läuft weiter. Melden Sie den Fall hier schriftlich: Die Werkstatt wird informiert und kann an diesem Bericht antworten.',
  keptOnly:
    'Vielleicht gibt es sie noch, aber sie sieht nicht, was Sie hier schreiben. Notieren Sie den Fehler jetzt, damit das Datum in Ihrem Bericht steht. Speichern Sie dann das PDF und bringen Sie es zur Werkstatt.',
  field: 'Was funktioniert nicht?',
  hint: 'Das wird als datierter Nachtrag gespeichert, der sich weder ändern noch entfernen lässt.',
  confirm: 'Eintragen',
  added: 'Garantiefall im Bericht nachgetragen',
  support: 'Mendlane fragen',
  subject: 'Garantiefall zu {{reference}}',
  instead: 'Schriftlich melden',
};
