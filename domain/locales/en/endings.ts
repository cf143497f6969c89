export const endings = {
  account_deleted: 'The customer deleted their account.',
  shop_closed: 'The shop has closed.',
} as const;
