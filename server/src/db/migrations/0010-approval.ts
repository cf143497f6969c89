export const approval = /* sql */ `
  alter table shops add column suspended boolean not null default false;

  create table shop_notices (
    id uuid primary key default gen_random_uuid(),
    shop_id uuid not null references shops on delete cascade,
    kind text not null check (kind in ('review', 'approved', 'suspended')),
    due_at timestamptz not null default 'epoch',
    tries integer not null default 0,
    held_until timestamptz,
    unique (shop_id, kind)
  );
  create index on shop_notices (due_at);

  -- A trigger, because the admin approves shops in plain SQL, with or without a server running.
  create function note_approval() returns trigger
    language plpgsql security definer set search_path from current as $$
    declare
      untold boolean;
    begin
      new.suspended := not new.approved;
      delete from shop_notices where shop_id = new.id and kind <> 'review'
        returning tries = 0 into untold;
      -- Undoing what the owner has not yet been told is no news.
      if untold is not true then
        insert into shop_notices (shop_id, kind)
          values (new.id, case when new.approved then 'approved' else 'suspended' end);
      end if;
      return new;
    end $$;
  create trigger note_approval before update of approved on shops
    for each row when (old.approved <> new.approved) execute function note_approval();
`;
