/** One table takes over all background work, with whatever was waiting in the places before it. */
export const jobs = /* sql */ `
  create table jobs (
    id uuid primary key default gen_random_uuid(),
    queue text not null,
    data jsonb not null,
    due_at timestamptz not null,
    tries integer not null default 0,
    held_until timestamptz,
    unique (data, queue)
  );
  create index on jobs (queue, due_at);

  -- A job that is added again starts afresh. With its new id, a run under way cannot end it.
  create function add_job(text, jsonb, timestamptz) returns void language plpgsql as $$ begin
    insert into jobs (queue, data, due_at) values ($1, $2, $3) on conflict (data, queue)
      do update set id = excluded.id, due_at = excluded.due_at, tries = 0, held_until = null;
  end $$;

  create or replace function note_approval() returns trigger
    language plpgsql security definer set search_path from current as $$
    declare
      untold boolean;
    begin
      new.suspended := not new.approved;
      delete from jobs
        where queue = 'approval-mail' and data->>'shopId' = new.id::text and data->>'kind' <> 'review'
        returning tries = 0 into untold;
      -- Undoing what the owner has not yet been told is no news.
      if untold is not true then
        perform add_job('approval-mail', jsonb_build_object(
          'shopId', new.id, 'kind', case when new.approved then 'approved' else 'suspended' end), 'epoch');
      end if;
      return new;
    end $$;

  -- A trigger, so that no request is without its job, however it was made or moved.
  create function queue_erasure() returns trigger language plpgsql as $$ begin
    perform add_job('erasure', jsonb_build_object('requestId', new.id), new.erase_from);
    return null;
  end $$;
  create trigger queue_erasure after insert or update of erase_from on deletion_requests
    for each row when (new.state = 'pending') execute function queue_erasure();

  insert into jobs (id, queue, data, due_at, tries)
    select id, 'update-mail', jsonb_build_object(
      'repairId', repair_id, 'userId', user_id, 'kind', kind, 'position', position), due_at, tries
    from notices union all
    select id, 'approval-mail', jsonb_build_object('shopId', shop_id, 'kind', kind), due_at, tries
    from shop_notices union all
    select id, 'erasure', jsonb_build_object('requestId', id), erase_from, tries
    from deletion_requests where state = 'pending';
  do $$ begin
    if to_regclass('pgboss.job') is null then return; end if;
    insert into jobs (id, queue, data, due_at, tries)
      select id, name, data, 'epoch', retry_count from pgboss.job
      where state in ('created', 'retry', 'active') on conflict do nothing;
    drop schema pgboss cascade;
  end $$;
  drop table notices, shop_notices;

  create or replace view deletions_due as
    select user_id, requested_at,
      greatest(erasure_due_at(request), case when jobs.tries = 0 then jobs.due_at end) as due_at,
      erasure_due_at(request) > erase_from as waits_for_device, jobs.tries
    from deletion_requests as request
      left join jobs on queue = 'erasure' and data = jsonb_build_object('requestId', request.id)
    where state = 'pending'
    order by 3, user_id;
  alter table deletion_requests drop tries, drop tried_at;

  alter table feed_sequences add outdated_at timestamptz;
`;
