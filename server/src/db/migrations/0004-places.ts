export const places = /* sql */ `
  create table regions (
    country text not null,
    code text not null,
    name text not null,
    abbreviation text not null,
    primary key (country, code)
  );

  create table towns (
    id integer primary key,
    country text not null,
    region_code text not null,
    name text not null,
    lat float8 not null,
    lng float8 not null,
    population integer not null,
    timezone text not null,
    district boolean not null
  );
  create index on towns (country, lat) include (timezone, population);
  create index on towns (country, region_code);

  -- Country and population are repeated here so that names are ranked before any join.
  create table town_names (
    key text collate "C" not null,
    town_id integer not null,
    alias boolean not null,
    country text not null,
    population integer not null
  );
  create index on town_names (key);
  create index on town_names (left(key, 2), population) where not alias;
  create index on town_names (left(key, 2), country, population) where not alias;

  create table postcodes (
    key text collate "C" not null,
    country text not null,
    code text not null,
    name text not null,
    region text not null,
    lat float8 not null,
    lng float8 not null,
    rough boolean not null default false,
    imported boolean not null default false,
    primary key (key, country)
  );
  create index on postcodes (country, key);

  create table place_bundle (digest text primary key);

  alter table shops add column town_id integer references towns;
`;
