export const partOrigins = {
  original: 'Original',
  aftermarket: 'Nachbau',
  refurbished: 'Aufbereitet',
  used: 'Gebraucht',
  unknown: 'Andere Herkunft',
} as const;

export const paymentMethods = {
  card: 'Karte',
  cash: 'Bar',
  transfer: 'Überweisung',
  other: 'Sonstige',
  unknown: 'Sonstige',
} as const;

export const paymentKinds = {
  deposit: 'Anzahlung',
  payment: 'Zahlung',
  refund: 'Erstattung',
} as const;

export const correctedParts = {
  device: 'Gerät',
  issue: 'Fehler',
  serial: 'Seriennummer',
  condition: 'Zustand',
  accessories: 'Zubehör',
  photos: 'Fotos',
  outcome: 'Ergebnis',
  services: 'Leistungen',
  workDone: 'Ausgeführte Arbeiten',
  summary: 'Kurzfassung',
  lines: 'Positionen',
  discount: 'Rabatt',
  tax: 'Steuer',
  warranty: 'Garantie',
  unknown: 'Weitere Angaben',
} as const;

export const billRows = {
  discount: 'Rabatt',
  taxAdded: {
    all: 'zzgl. {{percent}} {{label}}',
    parts: 'zzgl. {{percent}} {{label}} auf Teile',
    unknown: 'zzgl. {{percent}} {{label}}',
  },
  taxIncluded: {
    all: 'inkl. {{percent}} {{label}}',
    parts: 'inkl. {{percent}} {{label}} auf Teile',
    unknown: 'inkl. {{percent}} {{label}}',
  },
  total: 'Gesamt',
  noCharge: 'Kostenlos',
  noBill: 'Keine Rechnung',
  totalChanged: 'Gesamt: vorher {{from}}, jetzt {{to}}',
} as const;
