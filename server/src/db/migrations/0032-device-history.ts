export const deviceHistory = /* sql */ `
  -- Beside the record, so that it may change after closing. Null means as booked.
  alter table repair_sides add filed_under uuid, add filed_before uuid;

  create table earlier_serials (
    owner_id uuid not null references users,
    -- No foreign key: it ties a removed device's repairs to the one that is added in its place.
    device_id uuid not null,
    serial text not null
  );
  create index on earlier_serials (owner_id);

  create table device_shares (
    id uuid primary key,
    owner_id uuid not null references users,
    device_id uuid not null references devices on delete cascade,
    token text not null unique,
    notes_of uuid[] not null,
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on device_shares (owner_id);
  create index on device_shares (device_id);

  create table added_repairs (
    id uuid primary key,
    owner_id uuid not null references users,
    device_id uuid not null references devices on delete cascade,
    date date not null,
    services text[] not null,
    shop_name text,
    summary text,
    photo_paths text[] not null
  );
  create index on added_repairs (owner_id, id);
  create index on added_repairs (device_id);

  alter table photos add added_repair_id uuid references added_repairs on delete cascade;
  create index on photos (added_repair_id) where added_repair_id is not null;
`;
