// A mark rewrites its side anyway, where a row for each message cost as much again.
const readTimes = /* sql */ `
  alter table repair_sides add read_times timestamptz[];
  update repair_sides as side set read_times = array(
    select times[array_position(positions, at)] from generate_series(1, seen_messages) as at order by at
  )
  from (
    select repair_id, sender_role, array_agg(position) as positions, array_agg(read_at) as times
    from message_reads join messages on messages.id = message_id group by repair_id, sender_role
  ) as reads
  where side.repair_id = reads.repair_id and side.role <> reads.sender_role;
  drop table message_reads;
`;

const unpublished = /* sql */ `
  -- No key: a writer must add a row of its own, since a reader may be taking any that is there.
  create table unpublished_sides (party_id uuid not null, repair_ids uuid[] not null);
  create index on unpublished_sides (party_id);
`;

export const lighterFeeds = readTimes + unpublished;
