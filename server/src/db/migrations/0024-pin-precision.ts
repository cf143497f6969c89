/** Runs before newer places are loaded, so it sees the centres that the shops were placed on. */
export const pinPrecision = /* sql */ `
  alter table shops add column pin_precision text not null default 'town'
    check (pin_precision in ('door', 'postcode', 'town'));

  -- What the name filter reads. It is filled in when a listing this old is derived again.
  alter table shops add column name_key text not null default '';
  update shops set derived_at = 'epoch' where derived_at > 'epoch';

  update shops set pin_precision = 'postcode'
  where not exists (
    select from (
      select lat, lng from towns union all select lat, lng from postcodes where rough
    ) as centre
    where centre.lat = shops.lat and centre.lng = shops.lng
  );

  -- An import may since have moved a bundled centre. Those have three decimals, too few for a door.
  update shops set pin_precision = 'door'
  where pin_precision = 'postcode'
    and greatest(min_scale(lat::numeric), min_scale(lng::numeric)) > 3
    and not exists (select from postcodes where lat = shops.lat and lng = shops.lng);

  update repairs
  set shop = (shop::jsonb || jsonb_build_object('pinPrecision', shops.pin_precision))::json
  from shops
  where shops.id = repairs.shop_id and repairs.closed_at is null;

  create or replace view shops_awaiting_approval as
    select shops.id, shops.name, shops.address_text as address, shops.country, shops.phone,
      users.name as owner_name, users.email as owner_email,
      (select min(joined_at) from shop_staff where shop_id = shops.id) as waiting_since,
      shops.pin_precision, shops.lat, shops.lng
    from shops
      join shop_staff on shop_staff.shop_id = shops.id and shop_staff.role = 'owner'
      join users on users.id = shop_staff.user_id
    where not shops.approved and not shops.suspended and shops.closed_at is null
    order by waiting_since, shops.id;
`;
