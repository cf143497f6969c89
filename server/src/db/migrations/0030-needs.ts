const bookings = /* sql */ `
  alter table repairs add column service text, add column shown_price jsonb;

  -- What a list said before each change, for the bookings of customers who saw it then.
  create table replaced_prices (
    shop_id uuid not null references shops on delete cascade,
    position bigint not null generated always as identity,
    replaced_at timestamptz not null,
    items jsonb not null,
    primary key (shop_id, position)
  );
`;

const priceTriggers = Object.entries({ insert: 'new', update: 'new', delete: 'old' }).map(
  ([change, rows]) => /* sql */ `
    create trigger note_${change} after ${change} on shop_prices referencing ${rows} table as changed
      execute function note_price_change();`,
);

// In one order, so that two shops which add the same models cannot deadlock.
const addModels = (prices: string) => /* sql */ `
  insert into priced_models
    select distinct model_key, kind, brand_key from ${prices} and model_key <> '' order by 1, 2, 3
    on conflict do nothing;`;

const search = /* sql */ `
  -- Each model that an approved shop lists or lately listed, once, for suggestions to search.
  create table priced_models (
    model_key text collate "C" not null,
    kind text collate "C" not null,
    brand_key text collate "C" not null,
    name_key text collate "C" generated always as (brand_key || model_key) stored,
    primary key (model_key, kind, brand_key)
  );
  create index shop_prices_of_model on shop_prices (model_key, kind, brand_key)
    where model_key <> '';

  create function note_price_change() returns trigger
    language plpgsql security definer set search_path from current as $$
    begin
      insert into shop_changes select distinct shop_id, pg_current_xact_id() from changed
        on conflict (shop_id) do update set changed_by = excluded.changed_by;
      if tg_op <> 'DELETE' then
        ${addModels('changed join shops on shops.id = shop_id where approved')}
      end if;
      return null;
    end $$;
  ${priceTriggers.join('')}

  create function add_approved_models() returns trigger
    language plpgsql security definer set search_path from current as $$
    begin
      ${addModels('shop_prices where shop_id = new.id')}
      return null;
    end $$;
  create trigger add_models after update of approved on shops
    for each row when (new.approved and not old.approved) execute function add_approved_models();
`;

export const needs = bookings + search;
