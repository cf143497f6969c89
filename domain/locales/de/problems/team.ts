export const team = {
  left_shop: 'Sie sind nicht mehr im Team dieser Werkstatt.',
  on_team: 'Diese Person ist schon in Ihrem Team.',
  invite_expired:
    'Diese Einladung ist abgelaufen. Bitten Sie den Inhaber der Werkstatt, sie erneut zu senden.',
  owner_needed: 'Eine Werkstatt braucht einen Inhaber. Übergeben Sie sie, bevor Sie gehen.',
  team_limit:
    'Ein Team hat höchstens {{count}} Personen, Einladungen mitgezählt. Widerrufen Sie zuerst eine Einladung oder entfernen Sie jemanden.',
  invites_from_shop: 'Ihre Werkstatt hat das Tageslimit für Einladungen erreicht. $t(retry)',
  invites_to_address:
    'Diese Adresse hat an einem Tag schon {{limit}} Einladungen von Ihnen bekommen. $t(retry)',
} as const;
