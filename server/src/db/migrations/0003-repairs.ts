export const repairs = /* sql */ `
  create domain repair_status as text check (value in (
    'submitted', 'accepted', 'checked_in', 'diagnosing', 'info_needed', 'repairing', 'ready',
    'collected', 'cancelled', 'declined'
  ));
  create domain repair_side as text check (value in ('customer', 'staff'));

  create table devices (
    id uuid primary key,
    owner_id uuid not null references users,
    kind text not null check (kind in (
      'smartphone', 'tablet', 'laptop', 'desktop', 'smartwatch', 'console', 'macbook', 'other'
    )),
    brand text not null,
    model text not null,
    serial text,
    saved_at timestamptz(3) not null
  );
  create index on devices (owner_id, saved_at, id);

  create table repairs (
    id uuid primary key,
    reference text not null unique,
    customer_id uuid not null references users,
    shop_id uuid not null references shops,
    -- No foreign key: a record outlives the saved device that it was booked with.
    device_id uuid not null,
    customer json not null,
    shop json not null,
    device json not null,
    issue text not null,
    photo_paths text[] not null default '{}',
    preferred_slot timestamptz,
    confirmed_slot timestamptz,
    status repair_status not null,
    estimate_minor integer check (estimate_minor >= 0),
    estimate_decision text check (estimate_decision in ('approved', 'declined')),
    approved_minor integer check (approved_minor >= 0),
    currency text not null,
    intake json,
    outcome text check (outcome in (
      'repaired', 'not_repairable', 'estimate_declined', 'no_fault_found'
    )),
    work_done text,
    lines json not null default '[]',
    total_minor integer check (total_minor >= 0),
    warranty_days integer check (warranty_days >= 0),
    warranty_until date,
    follows_id uuid references repairs,
    follows_reason text check (follows_reason in ('again', 'warranty')),
    ready_by date,
    decline_reason text,
    awaiting_reply boolean not null default false,
    pickup_code text,
    pickup_code_checked boolean,
    event_count integer not null,
    message_count integer not null default 0,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    closed_at timestamptz
  );
  create index on repairs (customer_id, closed_at);
  create index on repairs (shop_id, closed_at);

  create table status_events (
    id uuid primary key default gen_random_uuid(),
    repair_id uuid not null references repairs,
    position integer not null,
    kind text not null default 'move' check (kind in (
      'move', 'reschedule', 'estimate', 'estimate_approved', 'estimate_declined', 'ready_by'
    )),
    "from" repair_status,
    "to" repair_status not null,
    note text,
    confirmed_slot timestamptz,
    estimate_minor integer,
    ready_by date,
    by_user_id uuid not null references users,
    by_name text not null,
    by_role repair_side not null,
    at timestamptz not null,
    unique (repair_id, position)
  );

  create table messages (
    id uuid primary key,
    repair_id uuid not null references repairs,
    position integer not null,
    kind text not null check (kind in ('text', 'question', 'recorded_answer', 'unreachable')),
    sender_id uuid not null references users,
    sender_name text not null,
    sender_role repair_side not null,
    body text not null,
    photo_path text,
    at timestamptz not null,
    unique (repair_id, position)
  );

  create table addenda (
    id uuid primary key,
    repair_id uuid not null references repairs,
    position integer not null,
    body text not null,
    by_user_id uuid not null references users,
    by_name text not null,
    by_role repair_side not null,
    at timestamptz not null,
    unique (repair_id, position)
  );

  -- The tables below are no part of the record, so they may change after a repair has closed.

  create table repair_sides (
    repair_id uuid not null references repairs,
    owner_id uuid not null,
    role repair_side not null,
    active boolean not null default true,
    position bigint not null default 0,
    version integer not null default 0,
    seen_events integer not null default 0,
    seen_messages integer not null default 0,
    seen_addenda integer not null default 0,
    unread_addenda integer not null default 0,
    primary key (repair_id, owner_id)
  );
  create index on repair_sides (owner_id, position);
  create index on repair_sides (owner_id, position) where active or unread_addenda > 0;

  create table feed_positions (
    owner_id uuid not null,
    position bigint not null,
    primary key (owner_id, position)
  );

  create table message_reads (
    message_id uuid primary key references messages on delete cascade,
    read_at timestamptz not null
  );
`;
