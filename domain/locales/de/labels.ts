export const status = {
  submitted: 'Angefragt',
  accepted: 'Bestätigt',
  checked_in: 'Angenommen',
  diagnosing: 'In Diagnose',
  info_needed: 'Rückfrage',
  repairing: 'In Reparatur',
  ready: 'Fertig',
  collected: 'Abgeholt',
  cancelled: 'Storniert',
  declined: 'Abgelehnt',
} as const;

export const outcomes = {
  repaired: 'Repariert',
  not_repairable: 'Nicht reparierbar',
  estimate_declined: 'Kosten abgelehnt',
  no_fault_found: 'Kein Fehler gefunden',
  unknown: 'Anderes Ergebnis',
} as const;

export const eventKinds = {
  reschedule: 'Termin verschoben',
  estimate: 'Kostenvoranschlag gesendet',
  ready_by: 'Fertigtermin',
  estimate_approved: 'Kostenvoranschlag freigegeben',
  estimate_declined: 'Kostenvoranschlag abgelehnt',
  decision_withdrawn: 'Entscheidung zurückgenommen',
  address_changed: 'Neue Adresse der Werkstatt',
  drop_off_stranded: 'Neuer Abgabetermin nötig',
  drop_off_restored: 'Abgabetermin bleibt doch',
  shop_closed: 'Die Werkstatt wurde geschlossen',
  payment: 'Zahlung erfasst',
  refund: 'Erstattung erfasst',
  payment_removed: 'Zahlungseintrag entfernt',
  intake_corrected: 'Annahme korrigiert',
  work_corrected: 'Arbeiten oder Rechnung korrigiert',
  parts_awaited: 'Wartet auf Teile',
  parts_wait_ended: 'Wartet nicht mehr auf Teile',
  unknown: 'Reparatur aktualisiert',
} as const;

export const eventDetails = { noShow: 'Als „Nicht erschienen“ vermerkt' } as const;

export const chargeKinds = { part: 'Teil', labour: 'Arbeit' } as const;

export const messageKinds = {
  question: 'Rückfrage',
  recorded_answer: 'Antwort, von der Werkstatt erfasst',
  unreachable: 'Nicht erreicht',
  unknown: 'Nachricht',
} as const;

export const deviceKinds = {
  smartphone: 'Handy',
  tablet: 'Tablet',
  laptop: 'Laptop',
  desktop: 'PC',
  smartwatch: 'Uhr',
  console: 'Konsole',
  macbook: 'MacBook',
  other: 'Sonstige',
  unknown: 'Andere Art',
} as const;

export const services = {
  screen: 'Display',
  battery: 'Akku',
  charging: 'Ladebuchse',
  power: 'Startproblem',
  liquid: 'Wasserschaden',
  camera: 'Kamera',
  sound: 'Ton',
  keyboard: 'Tastatur',
  heat: 'Überhitzung',
  slow: 'Optimierung',
  picture: 'Bildausgabe',
  controller: 'Controller',
  games: 'Laufwerk',
  buttons: 'Tasten',
  data_recovery: 'Datenrettung',
  diagnosis: 'Diagnose',
  other: 'Sonstiges',
  unknown: 'Andere Leistung',
} as const;
