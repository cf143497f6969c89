export const notices = /* sql */ `
  create table notices (
    id uuid primary key default gen_random_uuid(),
    repair_id uuid not null references repairs on delete cascade,
    user_id uuid not null references users on delete cascade,
    kind text not null check (kind in (
      'event', 'addendum', 'unread', 'unanswered', 'drop_off', 'uncollected'
    )),
    position integer not null,
    due_at timestamptz not null,
    tries integer not null default 0,
    held_until timestamptz,
    unique (repair_id, user_id, kind, position)
  );
  create index on notices (due_at);
`;
