export const endings = {
  account_deleted: 'The customer deleted their account.',
  shop_closed: 'The shop has closed.',
  entered_by_mistake: 'The shop entered this repair by mistake.',
} as const;
