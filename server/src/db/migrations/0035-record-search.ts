/** Records are now also found by their addenda, amounts and phone numbers. Upkeep adds those. */
export const recordSearch = /* sql */ `
  create table records_to_reindex (repair_id uuid primary key);
  insert into records_to_reindex select id from repairs where closed_at is not null;
`;
