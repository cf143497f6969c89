export const prices = /* sql */ `
  create table shop_prices (
    shop_id uuid not null references shops on delete cascade,
    position integer not null,
    minutes integer check (minutes > 0),
    kind text collate "C" not null,
    service text collate "C" not null,
    model text,
    -- Both as the domain works them out, and empty for none.
    model_key text collate "C" not null,
    brand_key text collate "C" not null,
    from_minor numeric(14) not null check (from_minor >= 0),
    -- A price shows only while this is still the shop's currency.
    currency text not null,
    primary key (shop_id, service, model_key, kind, brand_key)
  );
`;
