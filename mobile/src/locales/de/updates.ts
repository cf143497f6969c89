export const notifications = {
  title: 'Mitteilungen',
  offerTitle: 'Ungelesenes auf einen Blick',
  offer: {
    customer:
      'Wenn Sie Mitteilungen erlauben, zählt das App-Symbol, was Sie von der Werkstatt noch nicht gelesen haben.',
    staff:
      'Wenn Sie Mitteilungen erlauben, zählt das App-Symbol Ihre ungelesenen Anfragen und Antworten.',
  },
  allow: 'Erlauben',
  allowAll: 'Mitteilungen erlauben',
  email: 'Status-E-Mails',
  emailHelp: {
    customer: 'Neuer Status und verpasste Nachrichten',
    staff: 'Neue Anfragen und verpasste Nachrichten',
  },
  badge: 'Zähler am App-Symbol',
  permission: {
    undecided: 'Aus, bis Sie Mitteilungen erlauben',
    granted: 'An. Zählt Ihre ungelesenen Neuigkeiten.',
    denied: 'Blockiert. Die Glocke zeigt weiterhin, was neu ist.',
  },
  blockedInBrowser:
    'Erlauben Sie dazu Benachrichtigungen in den Einstellungen dieser Website, neben der Adressleiste.',
  openSettings: 'Einstellungen öffnen',
} as const;

export const updates = {
  title: 'Neuigkeiten',
  bell_one: 'Neuigkeiten, {{count}} ungelesen',
  bell_other: 'Neuigkeiten, {{count}} ungelesen',
  unreadMark: 'Ungelesen',
  unread_one: '{{count}} ungelesen',
  unread_other: '{{count, number}} ungelesen',
  arrived_one: '{{count}} Neuigkeit',
  arrived_other: '{{count}} Neuigkeiten',
  unseen: {
    events_one: 'Neuigkeit',
    events_other: '{{count}} Neuigkeiten',
    messages_one: 'Neue Nachricht',
    messages_other: '{{count}} neue Nachrichten',
    addenda_one: 'Neuer Nachtrag',
    addenda_other: '{{count}} neue Nachträge',
  },
  seeAll: 'Alle ansehen',
  today: 'Heute',
  yesterday: 'Gestern',
  older: 'Älteres steht im Verlauf der jeweiligen Reparatur.',
  markAllRead: 'Alle gelesen',
  empty: 'Noch keine Neuigkeiten',
  emptyHelp: {
    customer: 'Hier sehen Sie, wenn Ihre Reparatur vorankommt oder eine Werkstatt Ihnen schreibt.',
    staff: 'Hier erscheinen neue Anfragen, Antworten und Nachrichten von Kunden.',
  },
  about: '{{device}} · {{name}}',
  moves: {
    submitted: 'Neue Anfrage',
    accepted: 'Buchung bestätigt',
    checked_in: 'Gerät angenommen',
    diagnosing: 'Die Diagnose läuft',
    info_needed: 'Eine Rückfrage an Sie',
    repairing: 'Die Reparatur läuft',
    ready: 'Abholbereit',
    collected: 'Gerät abgeholt',
    cancelled: 'Buchung storniert',
    declined: 'Anfrage abgelehnt',
  },
  message: 'Neue Nachricht',
  photo: 'Hat ein Foto gesendet',
  addendum: 'Neuer Nachtrag',
} as const;
