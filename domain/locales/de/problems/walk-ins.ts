export const walkIns = {
  contact_name_needed: 'Geben Sie den Namen des Kunden ein.',
  shop_not_approved: 'Ihre Werkstatt kann Reparaturen anlegen, sobald sie freigeschaltet ist.',
  daily_walk_in_limit:
    'Ihre Werkstatt hat das Tageslimit von {{limit}} angelegten Reparaturen erreicht. $t(retry)',
  not_past_customer: 'Das ist kein Kunde Ihrer Werkstatt. Suchen Sie noch einmal.',
  not_their_record: 'Das ist kein Bericht dieses Kunden bei Ihrer Werkstatt.',
  no_contact: 'Die Werkstatt kann die Angaben dieses Kunden nicht mehr ändern.',
  only_owner_erases: 'Nur der Inhaber der Werkstatt kann Kundendaten löschen.',
  entry_not_correctable:
    'Gerät und Fehler lassen sich nur bei einer vor Ort angelegten Reparatur korrigieren, und erst nach der Annahme.',
  too_late_to_void:
    'Ein Eintrag lässt sich nur annullieren, bis die Arbeit beginnt oder der Kunde ihn in sein Konto übernimmt.',
  link_ended:
    'Dieser Link gilt nicht mehr. Vielleicht ist die Reparatur schon in einem Konto oder hat einen neuen Link.',
  only_customers_claim:
    'Sie sind mit einem Geschäftskonto angemeldet. Reparaturen lassen sich nur in ein Kundenkonto übernehmen.',
  claim_other_address:
    'Die Werkstatt hat für diese Reparatur eine andere E-Mail-Adresse notiert. Melden Sie sich damit an oder bitten Sie die Werkstatt um eine Korrektur.',
  claim_past_limit:
    'Mehr als {{count}} offene Reparaturen sind nicht möglich. Holen Sie ein Gerät ab oder stornieren Sie eine andere Reparatur, um diese zu übernehmen.',
} as const;
