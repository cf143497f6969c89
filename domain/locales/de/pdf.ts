export const pdf = {
  page: 'Seite {{page}} von {{pages}}',
  unprintable:
    '{{mark}} steht für ein Zeichen, das dieses Dokument nicht darstellen kann. Die Mendlane-App zeigt den vollständigen Text.',
  warranty_one: '{{count}} Tag ab Abholung, bis {{date}}',
  warranty_other: '{{count}} Tage ab Abholung, bis {{date}}',
  warrantyMonths_one: '{{count}} Monat ab Abholung, bis {{date}}',
  warrantyMonths_other: '{{count}} Monate ab Abholung, bis {{date}}',
} as const;

export const recordPdf = {
  title: 'Servicebericht',
  seeAddenda: 'Siehe Nachträge am Ende',
  notRecorded: 'Nicht erfasst',
  noWarranty: 'Keine',
  serial: 'Seriennr. {{serial}}',
  stages: { reported: 'Gemeldet', received: 'Angenommen', done: 'Ausgeführt' },
  estimate: { approved: 'Vereinbart', unapproved: 'Veranschlagt' },
  lastEstimate: { declined: '{{amount}} (abgelehnt)', open: '{{amount}} (keine Antwort erfasst)' },
  charges: { title: 'Positionen', kind: 'Art', description: 'Beschreibung', amount: 'Betrag' },
  moreMessages_one:
    'Es sind zu viele Nachrichten für den Druck. Die Mendlane-App zeigt {{count}} weitere.',
  moreMessages_other:
    'Es sind zu viele Nachrichten für den Druck. Die Mendlane-App zeigt {{count}} weitere.',
  slipTerms: 'Bedingungen auf dem Abholschein',
  noReason: 'Nicht angegeben',
  pickupCode: { checked: 'Bei der Übergabe geprüft', unchecked: 'Ohne Code übergeben' },
  logs: { events: 'Verlauf', messages: 'Nachrichten', addenda: 'Nachträge' },
  event: {
    slot: 'Abgabe: {{slot}}',
    estimate: 'Kostenvoranschlag: {{amount}}',
    withdrawn: 'Zurückgenommen',
  },
  author: { customer: '{{name}} (Besitzer)', staff: '{{name}} (Werkstatt)' },
  smallPrint:
    'Von Werkstatt und Besitzer erfasst und seit dem {{date}} nicht mehr änderbar. Spätere Ergänzungen sind datierte Nachträge. Ein Kostenvoranschlag ist keine Rechnung, und dieser Bericht ist kein Zahlungsbeleg. Es gilt die Ortszeit der Werkstatt ({{zone}}).',
} as const;
