// As they were at this migration: a later kind brings its own index.
const KINDS = 'smartphone tablet laptop desktop smartwatch console macbook other'.split(' ');

// Without these, a search for a kind that few shops offer would walk every shop.
const kindIndexes = KINDS.map(
  (kind) => /* sql */ `
    create index shops_nearest_${kind} on shops using gist (pos)
      where approved and '${kind}' = any(device_kinds);
    create index shops_by_name_${kind} on shops (lower(name), id)
      where approved and '${kind}' = any(device_kinds);`,
);

export const shops = /* sql */ `
  create extension if not exists cube;

  -- Straight-line distance between these ranks points exactly as great-circle distance does.
  create function unit_vector(lat float8, lng float8) returns cube
    language sql immutable parallel safe
    return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

  -- Indexed whole, since a prefix search would read every shop with a word as common as "repair".
  create function word_starts(words tsvector) returns text[]
    language sql immutable parallel safe cost 1000
    return array(
      select left(word, generate_series(1, length(word))) from unnest(tsvector_to_array(words)) as word
    );

  create table shops (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    address_text text not null,
    country text not null,
    lat float8 not null check (lat between -90 and 90),
    lng float8 not null check (lng between -180 and 180),
    pos cube generated always as (unit_vector(lat, lng)) stored,
    phone text,
    hours json not null,
    closures json not null default '[]',
    timezone text not null,
    currency text not null,
    device_kinds text[] not null,
    turnaround_days integer,
    turnaround_note text,
    warranty_days integer not null default 90 check (warranty_days >= 0),
    collected_count integer not null default 0,
    measured_turnaround_hours float8,
    approved boolean not null default false,

    -- Worked out from the columns above, for searches to look up.
    name_words tsvector not null default '',
    typical_days integer,
    open_weekends boolean not null default false,
    open_minutes integer[] not null default '{}',
    slot_minutes integer[] not null default '{}',
    derived_at timestamptz not null default 'epoch'
  -- The spare room lets those be renewed each day without touching an index.
  ) with (fillfactor = 85);
  create index shops_by_word on shops using gin (word_starts(name_words))
    with (fastupdate = off) where approved;
  create index shops_by_name on shops (lower(name), id) where approved;
  create index shops_nearest on shops using gist (pos) where approved;
  ${kindIndexes.join('')}

  -- Kept by a trigger, because the admin approves shops in plain SQL.
  create table shop_changes (shop_id uuid primary key, changed_by xid8 not null);
  create index on shop_changes (changed_by);

  create function note_shop_change() returns trigger
    language plpgsql security definer set search_path from current as $$
    begin
      insert into shop_changes values (coalesce(new.id, old.id), pg_current_xact_id())
        on conflict (shop_id) do update set changed_by = excluded.changed_by;
      return null;
    end $$;
  create trigger note_change after insert or update or delete on shops
    for each row execute function note_shop_change();

  create table shop_staff (
    shop_id uuid not null references shops,
    user_id uuid not null unique references users,
    role text not null check (role in ('owner', 'tech')),
    joined_at timestamptz not null default now(),
    primary key (shop_id, user_id)
  );
`;
