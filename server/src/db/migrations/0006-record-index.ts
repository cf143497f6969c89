export const recordIndex = /* sql */ `
  create table record_index (
    owner_id uuid not null,
    closed_at timestamptz(3) not null,
    repair_id uuid not null references repairs,
    warranty_ends_at timestamptz not null,
    year integer not null,
    words text collate "C" not null,
    status repair_status not null,
    kind text not null,
    long_words text collate "C",
    -- An owner's rows lie all over the table but side by side here, so a search reads only this.
    primary key (owner_id, closed_at, repair_id)
      include (warranty_ends_at, year, words, status, kind)
  -- That works only for rows that have been vacuumed.
  ) with (autovacuum_vacuum_insert_scale_factor = 0.01);
  create index on record_index (owner_id, closed_at, repair_id) where long_words is not null;
`;
