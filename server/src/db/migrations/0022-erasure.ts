const earlierContacts = /* sql */ `
  alter table users add earlier_names text[] not null default '{}',
    add earlier_phones text[] not null default '{}';

  create function with_replaced(earlier text[], was text, becomes text) returns text[]
    language sql immutable
    return case when was <> '' and was is distinct from becomes
      then (was || array_remove(earlier, was))[:20] else earlier end;

  -- Kept only so that erasure can find them. It alone empties a name.
  create function keep_earlier_contact() returns trigger
    language plpgsql set search_path from current as $$
    begin
      new.earlier_names := with_replaced(old.earlier_names, old.name, new.name);
      new.earlier_phones := with_replaced(old.earlier_phones, old.phone, new.phone);
      return new;
    end $$;
  create trigger keep_earlier_contact before update of name, phone on users
    for each row when (new.name <> '') execute function keep_earlier_contact();
`;

const team = /* sql */ `
  create table former_owners (
    user_id uuid not null references users,
    shop_id uuid not null references shops on delete cascade,
    primary key (user_id, shop_id)
  );
  create table team_versions (
    shop_id uuid primary key references shops on delete cascade,
    version integer not null
  );
  create table team_news (
    id uuid primary key default gen_random_uuid(),
    shop_id uuid not null references shops on delete cascade,
    kind text not null check (kind in ('owner', 'check_contact', 'joined', 'left')),
    member_id uuid references users,
    at timestamptz not null,
    unique (shop_id, member_id)
  );

  -- Hand-overs were not noted before, so this takes everyone who may have made one.
  insert into former_owners
    select user_id, unnest(shop_ids) from deletion_requests where state = 'pending'
    union select user_id, shop_id from (
      select distinct on (shop_id) * from shop_staff order by shop_id, joined_at, role
    ) as longest_serving where role <> 'owner';
  insert into team_news (shop_id, kind, at)
    select id, 'check_contact', now() from shops where closed_at is null and id in (
      select shop_id from former_owners
      union select shop_id from deletion_requests
        join status_events on by_user_id = user_id and by_role = 'staff'
        join repairs on repairs.id = repair_id);
`;

const progress = /* sql */ `
  drop function erasure_reaches;
  alter table deletion_requests drop shop_ids, add identifiers jsonb, add stale_shop_ids uuid[];
  -- In steps, since newer Postgres adds no column with a default to a row type that a function uses.
  update deletion_requests set stale_shop_ids = '{}';
  alter table deletion_requests alter stale_shop_ids set default '{}', alter stale_shop_ids set not null;
  alter table repair_sides add erased_version integer;
`;

const narrowerException = /* sql */ `
  create view repair_entries as
    select repair_id, by_user_id, by_name, by_role from status_events
    union all select repair_id, sender_id, sender_name, sender_role from messages
    union all select repair_id, by_user_id, by_name, by_role from addenda
    union all select repair_id, by_user_id, by_name, 'staff'::repair_side from staff_notes;

  -- Whoever closes a shop was the last one to answer for each of its repairs.
  create function took_part_as_owner(person uuid, shop uuid, repair uuid) returns boolean
    language sql stable
    return exists (select from former_owners where user_id = person and shop_id = shop) and (
      exists (select from deletion_requests where user_id = person and closed_shop_id = shop)
      or person = any(array(select by_user_id from repair_entries where repair_id = repair)));

  create or replace function guard_record() returns trigger
    language plpgsql set search_path from current as $$
    declare
      was constant jsonb := to_jsonb(old);
      becomes constant jsonb := to_jsonb(new);
      person constant uuid := nullif(split_part(current_setting('mendlane.erasure', true), ' ', 2), '');
    begin
      if tg_op = 'UPDATE' and being_erased(person) and (case
        when person = old.customer_id
          then lasting_facts(becomes) = lasting_facts(was) and becomes -> 'shop' = was -> 'shop'
        else becomes = jsonb_set(was, '{shop,phone}', 'null')
          and took_part_as_owner(person, old.shop_id, old.id)
      end) then return new; end if;
      perform refuse_record_change();
    end $$;

  -- As before, but an author's erasure may rewrite only the first erasable column: their name.
  create or replace function guard_record_part() returns trigger
    language plpgsql set search_path from current as $$
    declare
      erasable constant text[] := tg_argv[1];
      deletable constant boolean := tg_argv[2];
      repair record;
    begin
      -- The lock waits for a closing that is under way, and holds off one that is not.
      for repair in
        select customer_id, closed_at from repairs
        where id in (old.repair_id, new.repair_id) for share
      loop
        continue when repair.closed_at is null;
        continue when tg_op = 'DELETE' and deletable and being_erased(repair.customer_id);
        if tg_op = 'UPDATE' then
          declare
            was constant jsonb := to_jsonb(old);
            becomes constant jsonb := to_jsonb(new);
          begin
            continue when becomes - erasable[:1] = was - erasable[:1]
              and being_erased((was ->> tg_argv[0])::uuid);
            continue when becomes - erasable = was - erasable and being_erased(repair.customer_id);
          end;
        end if;
        perform refuse_record_change();
      end loop;
      return coalesce(new, old);
    end $$;
`;

/** Erasure keeps to the repairs that its person took part in, and goes through them in batches. */
export const erasure = earlierContacts + team + progress + narrowerException;
