export const placeReader = /* sql */ `
  -- The bundled places are loaded anew after this. Imported postcodes are left as they are.
  delete from place_bundle;
  delete from regions;
  alter table regions
    drop column abbreviation,
    add column largest_town_id integer not null,
    add column south float8 not null,
    add column west float8 not null,
    add column north float8 not null,
    add column east float8 not null;

  create table region_names (
    key text collate "C" not null,
    country text not null,
    code text not null
  );
  create index on region_names (key);

  alter table towns add column county text not null default '';

  -- The postcode is a search column, so older shops get theirs at the first start.
  alter table shops
    add column postcode text,
    add column postcode_key text collate "C"
      generated always as (lower(translate(postcode, ' -', ''))) stored,
    add column postcode_area text collate "C"
      generated always as (lower(substring(postcode from '^(.+)[ -]'))) stored;
  create index shops_by_postcode on shops (postcode_key, country)
    where approved and pin_precision = 'door';
  create index shops_by_postcode_area on shops (postcode_area, country)
    where approved and pin_precision = 'door';
`;
