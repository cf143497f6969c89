export const reports = /* sql */ `
  -- What a report counts of each record. A voided entry counts for nothing.
  create view figures_of_records as
    select id as repair_id, shop_id, closed_at,
      case when collected then coalesce(assignee_id, moves.readied_by) end as technician_id,
      case when collected then round(extract(epoch from ready_at - checked_in_at) / 60)::integer end
        as turnaround_minutes,
      walk_in,
      follows_reason is not distinct from 'warranty' as under_warranty,
      collected and coalesce(outcome, 'repaired') = 'repaired' as repaired,
      (shop ->> 'timezone') collate "C" as zone,
      case when no_show then 'no_show' else status::text end as ending,
      device ->> 'kind' as kind,
      services,
      currency,
      case when collected then total_minor end as billed_minor,
      case when collected then tax_minor end as tax_minor,
      -- A record from before receipts says nothing of whether it was paid.
      case when receipt_number is not null then total_minor - paid_minor end as due_minor,
      case when not collected then paid_minor end as left_minor
    from repairs,
      lateral (select status = 'collected' as collected) as state,
      lateral (
        select min(at) filter (where "to" = 'checked_in') as checked_in_at,
          min(at) filter (where "to" = 'ready') as ready_at,
          (array_agg(by_user_id) filter (where "to" = 'ready'))[1] as readied_by,
          bool_or(detail ->> 'noShow' = 'true') as no_show,
          bool_or(cause = 'entered_by_mistake') as voided
        from status_events where repair_id = repairs.id and kind = 'move'
      ) as moves
    where closed_at is not null and voided is not true;

  -- Stored, so that a period is one range of an index. That needs the rows to have been vacuumed.
  create table record_figures with (autovacuum_vacuum_insert_scale_factor = 0.01) as
    select * from figures_of_records;
  alter table record_figures add primary key (repair_id),
    add foreign key (repair_id) references repairs on delete cascade;
  create index record_figures_of_shop on record_figures (shop_id, zone, closed_at) include (
    technician_id, turnaround_minutes, walk_in, under_warranty, repaired, ending, kind, services,
    currency, billed_minor, tax_minor, due_minor, left_minor);

  create function store_figures() returns trigger
    language plpgsql security definer set search_path from current as $$
    begin
      insert into record_figures select * from figures_of_records where repair_id = new.id;
      return null;
    end $$;
  create trigger store_figures after update of closed_at on repairs
    for each row when (old.closed_at is null and new.closed_at is not null)
    execute function store_figures();
`;
