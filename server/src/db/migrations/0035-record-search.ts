/** Records are now also found by their addenda, amounts and phone numbers. Upkeep adds those. */
export const recordSearch = /* sql */ `
  create table records_to_reindex (repair_id uuid primary key);
  insert into records_to_reindex select id from repairs where closed_at is not null;

  -- With every bit set, a signature rules nothing out.
  alter table record_index add signature varbit not null default repeat('1', 512)::varbit,
    drop constraint record_index_pkey,
    add primary key (party_id, closed_at, repair_id)
      include (warranty_ends_at, year, signature, words, status, kind);
`;
