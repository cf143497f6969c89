export const receiptPdf = {
  title: 'Beleg',
  number: 'Nr. {{number}}',
  heading: 'Beleg Nr. {{number}}',
  date: 'Datum',
  customer: 'Kunde',
  addressee: '{{name}}',
  taxNumber: 'Steuernummer {{number}}',
  work: 'Arbeiten',
  smallPrint:
    'Ausgestellt von {{shop}}. Aufgeführt sind die Zahlungen, die die Werkstatt bis zur Abholung des Geräts erfasst hat. Mendlane wickelt keine Zahlungen ab.',
} as const;

export const billPdf = {
  subtotal: 'Zwischensumme',
  payments: 'Zahlungen',
  noPayments: 'Keine erfasst',
  balance: { due: 'Noch offen', owed: 'Guthaben des Kunden' },
  settled: 'Vollständig bezahlt',
} as const;

export const slipPdf = {
  title: 'Abholschein',
  follow: 'Reparatur verfolgen',
  followHelp: {
    tracking: 'Scannen Sie den Code mit der Handykamera. Sie brauchen kein Konto.',
    account: 'Scannen Sie den Code mit der Handykamera, um die Reparatur in Mendlane zu öffnen.',
  },
  received: 'Angenommen',
  terms: 'Bedingungen',
  signature: 'Unterschrift des Kunden',
  smallPrint:
    'Bitte bringen Sie diesen Schein zur Abholung mit. Ein Kostenvoranschlag ist keine Rechnung.',
} as const;

export const tagPdf = { title: 'Geräteetikett' } as const;

export const posterPdf = {
  title: 'Plakat',
  headline: 'Etwas kaputt?\nWir richten das.',
  lead: 'Buchen Sie Ihre Reparatur per Handy, rund um die Uhr.',
  action: 'Scannen und buchen',
  steps: {
    book: { title: 'Buchen', text: 'Fehler beschreiben und Abgabetermin wählen.' },
    follow: { title: 'Verfolgen', text: 'Jeden Schritt sehen, bis das Gerät fertig ist.' },
    keep: { title: 'Abholen', text: 'Beleg und Servicebericht bleiben griffbereit.' },
  },
} as const;
