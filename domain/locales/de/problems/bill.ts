export const bill = {
  bill_changed: 'Der offene Betrag hat sich geändert. Prüfen Sie ihn und versuchen Sie es erneut.',
  discount_too_large: 'Der Rabatt darf die Summe der Positionen nicht übersteigen.',
  no_charge_with_lines: 'Eine kostenlose Reparatur kann keine Positionen haben.',
  origin_of_labour: 'Nur ein Teil hat eine Herkunft.',
  warranty_months_range: 'Eine Garantie läuft 0 bis {{count}} Monate.',
  warranty_twice: 'Geben Sie die Garantie entweder in Tagen oder in Monaten an.',
  tax_label_needed: 'Benennen Sie die Steuer, etwa mit MwSt. oder USt.',
  tax_percent_range:
    'Geben Sie einen Satz von 0 bis 100 mit höchstens {{count}} Nachkommastellen ein.',
  method_needed: 'Wählen Sie die Zahlungsart.',
  amount_zero: 'Geben Sie einen Betrag über null ein.',
  refund_too_large: 'Es kann nicht mehr erstattet werden, als bezahlt wurde.',
  payment_limit: 'Eine Reparatur kann höchstens {{count}} Zahlungen und Erstattungen haben.',
  only_shop_notes_payments: 'Nur die Werkstatt kann eine Zahlung erfassen.',
  nothing_to_correct: 'Dieser Schritt steht noch aus, daher gibt es nichts zu korrigieren.',
} as const;
