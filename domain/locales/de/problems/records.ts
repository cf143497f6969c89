export const records = {
  repair_open: 'Diese Reparatur ist noch offen. Senden Sie stattdessen eine Nachricht.',
  device_limit:
    'Mehr als {{count}} gespeicherte Geräte sind nicht möglich. Entfernen Sie zuerst eines.',
  addendum_limit: 'Jede Seite kann zu einem Bericht höchstens {{count}} Nachträge schreiben.',
  serial_change_limit:
    'Die Seriennummer eines Geräts mit Reparaturen lässt sich höchstens {{count}}-mal ändern.',
  share_limit: 'Ein Gerät kann höchstens {{count}} Links haben. Widerrufen Sie zuerst einen.',
  added_repair_limit: 'Sie können zu einem Gerät höchstens {{count}} Reparaturen eintragen.',
  serial_check_limit: 'Zu viele Seriennummern haben nicht gepasst. $t(retry)',
  not_in_history: 'Dieser Bericht gehört nicht zur Historie dieses Geräts.',
  repair_date_range: 'Wählen Sie den Tag der Reparatur: heute oder früher.',
  repair_services_needed: 'Wählen Sie, was repariert wurde.',
  kind_needed: 'Wählen Sie eine Geräteart.',
  brand_needed: 'Geben Sie die Marke ein.',
  model_needed: 'Geben Sie das Modell ein.',
  addendum_needed: 'Schreiben Sie Ihren Nachtrag.',
  only_customers_save: 'Geräte lassen sich nur mit einem Kundenkonto speichern.',
  no_record_yet:
    'Diese Reparatur ist noch offen. Der Bericht lässt sich exportieren, sobald sie abgeschlossen ist.',
  no_receipt_yet: 'Den Beleg gibt es, sobald das Gerät abgeholt ist.',
  no_receipt: 'Für diese Reparatur wurde kein Beleg ausgestellt.',
} as const;
