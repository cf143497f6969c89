export const endings = {
  account_deleted: 'El cliente eliminó su cuenta.',
  shop_closed: 'El taller ha cerrado.',
  entered_by_mistake: 'El taller registró esta reparación por error.',
} as const;
