const truncateGuards = ['repairs', 'status_events', 'messages', 'addenda'].map(
  (table) => /* sql */ `
    create trigger keep_records before truncate on ${table} execute function guard_truncate();`,
);

/** A closed repair is a record, which Postgres itself keeps from changing. */
export const freeze = /* sql */ `
  alter table repairs add constraint closed_with_its_status
    check ((closed_at is not null) = (status in ('collected', 'cancelled', 'declined')));

  -- Erasure is the one exception. The declaration names its transaction, so it cannot outlive it.
  create function declare_erasure(user_id uuid) returns text language sql
    return set_config('mendlane.erasure', concat(pg_current_xact_id(), ' ', user_id), true);

  create function being_erased(person uuid) returns boolean language sql
    return exists (
      select from deletion_requests
      where user_id = person and state = 'pending'
        and current_setting('mendlane.erasure', true) = concat(pg_current_xact_id(), ' ', person)
    );

  -- A person may be named in any repair of the shops that they dealt with.
  create function erasure_reaches(shop uuid) returns boolean language sql
    return exists (
      select from deletion_requests
      where state = 'pending' and shop = any(shop_ids) and being_erased(user_id)
    );

  create function refuse_record_change() returns void language plpgsql as $$
    begin
      raise integrity_constraint_violation using message = 'A closed repair''s record cannot change';
    end $$;

  -- All that even erasure must leave as it is. A column that is added later is part of it.
  create function lasting_facts(repair jsonb) returns jsonb language sql immutable
    return jsonb_build_array(
      (repair #- '{shop,phone}') - array[
        'customer', 'device', 'issue', 'photo_paths', 'intake', 'work_done', 'lines',
        'decline_reason', 'pickup_code', 'message_count'
      ],
      array(select line - 'description' from jsonb_array_elements(repair -> 'lines') as line)
    );

  create function guard_record() returns trigger
    language plpgsql set search_path from current as $$
    begin
      if tg_op = 'DELETE' or not (being_erased(old.customer_id) or erasure_reaches(old.shop_id))
        or lasting_facts(to_jsonb(new)) <> lasting_facts(to_jsonb(old))
      then perform refuse_record_change(); end if;
      return new;
    end $$;
  create trigger keep_record before update or delete on repairs
    for each row when (old.closed_at is not null) execute function guard_record();

  -- For any table with a repair_id. Its arguments are the column that names a row's author, the
  -- columns that erasure may rewrite, and whether the customer's erasure may delete the row.
  create function guard_record_part() returns trigger
    language plpgsql set search_path from current as $$
    declare
      author constant uuid := to_jsonb(old) ->> tg_argv[0];
      erasable constant text[] := tg_argv[1];
      deletable constant boolean := tg_argv[2];
      repair record;
    begin
      -- The lock waits for a closing that is under way, and holds off one that is not.
      for repair in
        select customer_id, shop_id, closed_at from repairs
        where id in (old.repair_id, new.repair_id) for share
      loop
        continue when repair.closed_at is null;
        continue when tg_op = 'DELETE' and deletable and being_erased(repair.customer_id);
        continue when tg_op = 'UPDATE' and to_jsonb(new) - erasable = to_jsonb(old) - erasable
          and (being_erased(repair.customer_id) or being_erased(author)
            or erasure_reaches(repair.shop_id));
        perform refuse_record_change();
      end loop;
      return coalesce(new, old);
    end $$;
  create trigger keep_record before insert or update or delete on status_events
    for each row execute function guard_record_part('by_user_id', '{by_name,note}', 'false');
  create trigger keep_record before insert or update or delete on messages for each row
    execute function guard_record_part('sender_id', '{sender_name,body,photo_path}', 'true');
  create trigger keep_record before update or delete on addenda
    for each row execute function guard_record_part('by_user_id', '{by_name,body}', 'true');

  create function guard_truncate() returns trigger
    language plpgsql set search_path from current as $$
    begin
      perform refuse_record_change() from repairs where closed_at is not null;
      return null;
    end $$;
  ${truncateGuards.join('')}
`;
