export const photos = /* sql */ `
  create table photos (
    id uuid primary key,
    -- Null while the photo is loose: uploaded, and not yet attached to anything.
    repair_id uuid references repairs,
    uploader_id uuid not null references users,
    image bytea not null,
    thumbnail bytea not null,
    uploaded_at timestamptz not null
  );
  -- A JPEG is already compressed, so Postgres need not try.
  alter table photos alter image set storage external, alter thumbnail set storage external;
  create index on photos (repair_id) where repair_id is not null;
  create index on photos (uploader_id, uploaded_at) where repair_id is null;

  create trigger keep_record before insert or update or delete on photos
    for each row execute function guard_record_part('uploader_id', '{}', 'true');
  create trigger keep_records before truncate on photos execute function guard_truncate();
`;
