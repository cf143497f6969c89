export const deviceHistory = {
  title: 'Servicehistorie',
  serial: {
    read: 'Seriennummer endet auf {{ending}}, von einer Werkstatt abgelesen',
    typed: 'Seriennummer endet auf {{ending}}, laut Besitzer',
    none: 'Keine Seriennummer erfasst',
  },
  records_one: 'Servicebericht',
  records_other: 'Serviceberichte',
  warrantyUntil: 'Garantieende',
  latest: 'letzter Bericht',
  repairs: 'Reparaturen',
  empty: 'Im Konto des Besitzers ist keine Reparatur dieses Geräts erfasst.',
  untitled: 'Reparatur',
  source: { shop: 'Von der Werkstatt', owner: 'Angabe des Besitzers' },
  origins: {
    original: 'Originalteil',
    aftermarket: 'Nachbauteil',
    refurbished: 'Aufbereitetes Teil',
    used: 'Gebrauchtteil',
    unknown: 'Teil anderer Herkunft',
  },
  warranty: { running: 'Garantie bis {{date}}', ended: 'Garantie endete am {{date}}' },
  marks: {
    addendum:
      'Die Werkstatt hat später einen Nachtrag ergänzt. Lassen Sie ihn sich vom Besitzer zeigen.',
    model: 'Unter einem anderen Modellnamen als dem heutigen erfasst.',
    serial: 'Mit einer anderen Seriennummer erfasst, die auf {{ending}} endet.',
    byModelOnly: 'Nur über das Modell zugeordnet, von einem Gerät, das der Besitzer entfernt hat.',
  },
  notes: { workDone: 'Arbeitsnotiz', parts: 'Teile' },
  promise:
    'Hier steht jeder Servicebericht zu diesem Gerät aus dem Konto des Besitzers. Er kann keinen ändern oder ausblenden.',
  doubt:
    'Der Besitzer kann diese Serviceberichte nicht ändern. Sein Konto enthält auch Berichte zu einem entfernten Gerät dieser Art mit anderem Namen. Keine Seriennummer zeigt, ob es dieses Gerät war.',
} as const;
