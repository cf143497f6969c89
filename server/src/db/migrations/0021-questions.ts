/** A message from before has no `written_after`, and counts as a reply just as it did then. */
export const questions = /* sql */ `
  alter table messages add column written_after integer;

  -- Adds a kind of event to whichever are allowed so far.
  do $$
    declare allowed text;
    begin
      for allowed in
        select pg_get_expr(conbin, conrelid) from pg_constraint
        where conrelid = 'status_events'::regclass and conname = 'status_events_kind_check'
      loop
        alter table status_events drop constraint status_events_kind_check;
        execute format(
          'alter table status_events add constraint status_events_kind_check check (%s or kind = %L)',
          allowed, 'decision_withdrawn');
      end loop;
    end $$;
`;
