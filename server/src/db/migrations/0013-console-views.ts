/** The admin has no screens, and works from these in the database console. */
export const consoleViews = /* sql */ `
  create view shops_awaiting_approval as
    select shops.id, shops.name, shops.address_text as address, shops.country, shops.phone,
      users.name as owner_name, users.email as owner_email,
      (select min(joined_at) from shop_staff where shop_id = shops.id) as waiting_since
    from shops
      join shop_staff on shop_staff.shop_id = shops.id and shop_staff.role = 'owner'
      join users on users.id = shop_staff.user_id
    where not shops.approved and not shops.suspended and shops.closed_at is null
    order by waiting_since, shops.id;

  create view deletions_due as
    select user_id, requested_at, erasure_due_at(request) as due_at,
      erasure_due_at(request) > erase_from as waits_for_device, tries
    from deletion_requests as request
    where state = 'pending'
    order by due_at, user_id;

  -- A view lends its owner's rights to the tables that it reads, but not to those a function reads.
  alter function erasure_due_at security definer set search_path from current;
`;
