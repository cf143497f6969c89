export const booking = {
  shop_unavailable: 'Diese Werkstatt nimmt zurzeit keine Buchungen an.',
  kind_not_repaired: 'Diese Werkstatt repariert diese Geräteart nicht.',
  slot_unavailable:
    'Der Termin ist vorbei oder liegt außerhalb der Öffnungszeiten. Wählen Sie einen anderen.',
  repair_limit:
    'Mehr als {{count}} offene Reparaturen sind nicht möglich. Holen Sie ein Gerät ab oder stornieren Sie eine Reparatur, um neu zu buchen.',
  already_booked: 'Für dieses Gerät gibt es schon eine offene Reparatur.',
  not_in_warranty:
    'Für diese Reparatur läuft bei dieser Werkstatt keine Garantie. Buchen Sie stattdessen eine neue Reparatur.',
  issue_too_short: 'Beschreiben Sie das Problem mit mindestens {{count}} Zeichen.',
  only_customers_book: 'Reparaturen lassen sich nur mit einem Kundenkonto buchen.',
  account_suspended: 'Ihr Konto ist für neue Buchungen gesperrt.',
  suspended_because: 'Ihr Konto ist für neue Buchungen gesperrt. Begründung: {{reason}}',
  not_your_record: 'Das ist keiner Ihrer Serviceberichte.',
} as const;
