/** No row is rewritten: an earlier record keeps its sentence. The freeze covers the new column. */
export const endingCauses = /* sql */ `
  alter table status_events add column cause text check (cause in ('account_deleted', 'shop_closed'));
`;
