const tables = /* sql */ `
  -- Beside the record and no part of it, so nothing here is frozen.
  create table reviews (
    id uuid primary key default gen_random_uuid(),
    position bigint not null generated always as identity,
    repair_id uuid not null unique references repairs on delete cascade,
    shop_id uuid not null references shops,
    customer_id uuid not null references users,
    stars smallint not null check (stars between 1 and 5),
    body text,
    device_kind text not null,
    service text,
    created_at timestamptz not null,
    edited_at timestamptz,
    reply text,
    replied_at timestamptz,
    report_reason text,
    report_note text,
    reported_at timestamptz,
    report_settled boolean not null default false,
    hidden boolean not null default false,
    unread boolean not null default true
  );
  create index reviews_of_shop on reviews (shop_id, position);
  create index reviews_unread on reviews (shop_id, position) where unread and not hidden;
  create index reviews_counted on reviews (shop_id, customer_id, position desc) include (stars)
    where not hidden;
  create index on reviews (customer_id);
  create index on reviews (reported_at) where reported_at is not null and not report_settled;

  -- A repair whose customer is not to be asked again. Removing a hidden review does not undo its hiding.
  create table answered_review_requests (
    repair_id uuid primary key references repairs on delete cascade,
    customer_id uuid not null references users,
    was_hidden boolean not null default false
  );
  create index on answered_review_requests (customer_id);
`;

const recounts = Object.entries({
  insert: 'new table as added',
  update: 'old table as removed new table as added',
  delete: 'old table as removed',
}).map(
  ([change, rows]) => /* sql */ `
    create trigger recount_after_${change} after ${change} on reviews referencing ${rows}
      execute function recount_ratings();`,
);

const ratings = /* sql */ `
  create function rating_score(average numeric, count bigint) returns integer
    language sql immutable parallel safe
    return coalesce(div((round(average * 100) * count + 350 * 5) * 100, count + 5), 0);

  alter table shops add rating json not null default '{"average":null,"count":0}',
    add rating_spread integer[] not null default '{0,0,0,0,0}',
    add rating_average float8 generated always as ((rating ->> 'average')::float8) stored,
    add rating_score integer not null generated always as (
      rating_score((rating ->> 'average')::numeric, (rating ->> 'count')::bigint)) stored;

  -- A trigger, because the admin hides reviews in plain SQL.
  create function recount_ratings() returns trigger
    language plpgsql security definer set search_path from current as $$
    declare
      changed uuid[];
    begin
      if tg_op = 'INSERT' then changed := array(select distinct shop_id from added);
      elsif tg_op = 'DELETE' then changed := array(select distinct shop_id from removed);
      else changed := array(
        select distinct unnest(array[removed.shop_id, added.shop_id]) from removed join added using (id)
        where (removed.shop_id, removed.customer_id, removed.stars, removed.hidden)
          <> (added.shop_id, added.customer_id, added.stars, added.hidden));
      end if;
      -- Locked first, so that the count sees what the last holder of the lock wrote.
      perform from shops where id = any(changed) order by id for no key update;
      update shops set (rating, rating_spread) = (
        select format('{"average":%s,"count":%s}',
            coalesce(trim_scale(round(avg(stars), 2))::text, 'null'), count(*))::json,
          array[${[1, 2, 3, 4, 5].map((stars) => `count(*) filter (where stars = ${stars})`).join()}]
        from (
          select distinct on (customer_id) stars from reviews
          where shop_id = shops.id and not hidden order by customer_id, position desc
        ) as latest
      ) where id = any(changed);
      return null;
    end $$;
  ${recounts.join('')}
`;

const formerMembers = /* sql */ `
  create table former_members (
    user_id uuid not null references users on delete cascade,
    shop_id uuid not null references shops on delete cascade,
    primary key (user_id, shop_id)
  );

  create function note_former_member() returns trigger
    language plpgsql security definer set search_path from current as $$
    begin
      insert into former_members values (old.user_id, old.shop_id) on conflict do nothing;
      return null;
    end $$;
  create trigger note_former_member after delete on shop_staff
    for each row execute function note_former_member();

  -- Leaving was not noted before, so this takes everyone who left a trace of working there.
  insert into former_members
    select user_id, shop_id from (
      select user_id, shop_id from former_owners
      union select member_id, shop_id from team_news where member_id is not null
      union select sent_by, shop_id from invites
      union select by_user_id, shop_id from repair_entries
        join repairs on repairs.id = repair_id where by_role = 'staff'
      except select user_id, shop_id from shop_staff
    ) as traced
    where user_id not in (select user_id from deletion_requests);
`;

const consoleViews = /* sql */ `
  create view shop_reviews as
    select id, shop_id, customer_id, stars, body, created_at, edited_at, reply,
      report_reason, report_note, reported_at, report_settled, hidden
    from reviews;

  create view reported_reviews as
    select reviews.id, shops.name as shop, report_reason, report_note, reported_at,
      stars, body, edited_at, reply, customer_id
    from reviews join shops on shops.id = shop_id
    where reported_at is not null and not report_settled and not hidden
    order by reported_at, position;
`;

const warrantyReminders = /* sql */ `
  create table warranty_reminders (
    repair_id uuid primary key references repairs on delete cascade,
    last_day date not null
  );
  create index on repairs (warranty_until) where warranty_until is not null;
`;

export const reviews = tables + ratings + formerMembers + consoleViews + warrantyReminders;
