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
    approved boolean not null default false
  );
  create index shops_by_name on shops (lower(name), id) where approved;
  create index shops_nearest on shops using gist (pos) where approved;
  ${kindIndexes.join('')}

  create table shop_staff (
    shop_id uuid not null references shops,
    user_id uuid not null unique references users,
    role text not null check (role in ('owner', 'tech')),
    joined_at timestamptz not null default now(),
    primary key (shop_id, user_id)
  );
`;
