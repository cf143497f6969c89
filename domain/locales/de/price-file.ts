export const priceFile = {
  columns: {
    kind: ['Geräteart', 'Gerät', 'Gerätetyp', 'Art', 'Typ', 'Kategorie'],
    service: ['Leistung', 'Reparatur', 'Dienstleistung'],
    model: ['Modell', 'Gerätemodell', 'Modellname'],
    price: ['Preis', 'Ab', 'Preis ab', 'Ab-Preis', 'Betrag'],
    minutes: ['Minuten', 'Dauer', 'Zeit', 'Reparaturdauer'],
    brand: ['Marke', 'Hersteller'],
    currency: ['Währung'],
  },
  priceHeading: 'Preis ({{currency}})',
} as const;
