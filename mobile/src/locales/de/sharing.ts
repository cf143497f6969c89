export const sharing = {
  action: 'Historie teilen',
  actionHelp: 'Für Käufer: Link, QR-Code und PDF.',
  title: 'Historie teilen',
  preview: 'Das sieht ein Käufer',
  previewHelp:
    'Ihr Name, Preise, Nachrichten und Fotos bleiben außen vor. Wer den Link hat, kann ihn öffnen.',
  showNotes: 'Arbeitsnotiz und Teile zeigen',
  showNotesOf: 'Arbeitsnotiz und Teile zu {{reference}} zeigen',
  make: 'Link erstellen',
  makeAnother: 'Weiteren Link erstellen',
  makeHelp: 'Er gilt {{days}} Tage, und Sie können ihn widerrufen.',
  needsConnection: 'Einen Link können Sie nur online erstellen.',
  links: 'Ihre Links',
  made: 'Erstellt: {{date}}',
  until: 'Gilt bis {{date}}',
  notes_zero: 'Zeigt keine Arbeitsnotizen',
  notes_one: 'Zeigt die Notizen aus {{count}} Bericht',
  notes_other: 'Zeigt die Notizen aus {{count}} Berichten',
  link: {
    title: 'Link für Käufer',
    code: 'QR-Code des Links',
    send: 'Link teilen',
    subject: 'Servicehistorie: {{device}}',
    pdf: 'Historie als PDF speichern',
    pdfName: 'Servicehistorie {{device}}.pdf',
  },
  revoke: {
    action: 'Link widerrufen',
    question: 'Diesen Link widerrufen?',
    help: 'Er erlischt sofort, ebenso der QR-Code auf jedem PDF, das Sie damit gespeichert haben.',
    keep: 'Behalten',
    done: 'Link widerrufen',
  },
};

export const addedRepair = {
  section: 'Anderswo repariert',
  add: 'Andere Reparatur eintragen',
  edit: 'Reparatur bearbeiten',
  help: 'Wer diese Historie von Ihnen erhält, sieht den Eintrag als „Angabe des Besitzers“.',
  fields: {
    services: 'Was wurde repariert?',
    date: 'Datum der Reparatur',
    shopName: 'Wer hat repariert?',
    summary: 'Was wurde gemacht?',
    photoPaths: 'Fotos',
  },
  receiptHint: 'Fügen Sie den Beleg hinzu. Diese Fotos sehen nur Sie.',
  photos_one: '{{count}} Foto',
  photos_other: '{{count}} Fotos',
  remove: {
    action: 'Reparatur entfernen',
    question: 'Diese Reparatur entfernen?',
    help: 'Sie verschwindet samt Fotos aus der Historie des Geräts.',
    keep: 'Behalten',
    done: 'Reparatur entfernt',
  },
};

export const serialCheck = {
  title: 'Die Seriennummer weicht von der Buchung ab',
  customer: 'Die Werkstatt hat am Gerät {{read}} abgelesen. Sie hatten {{booked}} angegeben.',
  staff: 'Am Gerät steht {{read}}, angegeben war {{booked}}. Der Kunde sieht das auch.',
  typing: 'Der Kunde hat {{booked}} angegeben und wird über die Abweichung informiert.',
  adopt: 'Abgelesene Nummer übernehmen',
};
