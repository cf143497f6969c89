export const shopPage = /* sql */ `
  alter table shops
    add column about text,
    add column website text,
    add column logo_path text,
    add column photo_paths text[] not null default '{}';

  -- Apart from repairs' photos, so that no public route reads those.
  create table shop_photos (
    id uuid primary key,
    shop_id uuid not null references shops on delete cascade,
    image bytea not null,
    thumbnail bytea not null
  );
  -- A JPEG is already compressed, so Postgres need not try.
  alter table shop_photos alter image set storage external, alter thumbnail set storage external;
  create index on shop_photos (shop_id);
`;
