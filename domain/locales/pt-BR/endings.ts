export const endings = {
  account_deleted: 'O cliente excluiu a conta.',
  shop_closed: 'A loja fechou.',
  entered_by_mistake: 'A loja cadastrou este reparo por engano.',
} as const;
