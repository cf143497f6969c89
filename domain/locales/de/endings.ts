export const endings = {
  account_deleted: 'Das Kundenkonto wurde gelöscht.',
  shop_closed: 'Die Werkstatt wurde geschlossen.',
  entered_by_mistake: 'Die Werkstatt hat diese Reparatur versehentlich angelegt.',
} as const;
