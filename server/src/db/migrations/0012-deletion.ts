export const deletion = /* sql */ `
  alter table shops add column closed_at timestamptz,
    add constraint closed_shop_stays_hidden check (closed_at is null or not approved);

  alter table repair_sides add column other_side_gone boolean not null default false;
  alter table rate_counts add column address_hash bytea;

  alter table deletion_requests
    add column erase_from timestamptz not null default 'infinity',
    add column erase_by timestamptz not null default 'infinity',
    add column closed_shop_id uuid references shops,
    add column tries integer not null default 0,
    add column tried_at timestamptz,
    add column erased_at timestamptz;
  create index on deletion_requests (erase_from) where state = 'pending';

  -- Erasure waits while a shop has the person's device, or their closed shop has a customer's.
  create function erasure_due_at(request deletion_requests) returns timestamptz
    language sql stable
    return case when exists (
      select from repairs where closed_at is null
        and (customer_id = (request).user_id or shop_id = (request).closed_shop_id)
    ) then (request).erase_by else (request).erase_from end;

  create index on status_events (by_user_id) where by_role = 'staff';
  create index on messages (sender_id) where sender_role = 'staff';
  create index on addenda (by_user_id);
  create index on staff_notes (by_user_id);
`;
