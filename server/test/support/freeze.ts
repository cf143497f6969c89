import { CompiledQuery } from 'kysely';
import type { Db } from '../../src/db/database';

export const FROZEN = 'record cannot change';
export const NEW_EVENT = `insert into status_events (repair_id, position, "to", by_user_id, by_name, by_role, at)
  select id, 99, 'ready', customer_id, 'Ada', 'customer', now() from repairs where id = $1`;
export const NEW_MESSAGE = `insert into messages (id, repair_id, position, kind, sender_id, sender_name, sender_role, body, at)
  select gen_random_uuid(), id, 99, 'text', customer_id, 'Ada', 'customer', 'Hi', now() from repairs where id = $1`;
export const NEW_NOTE = `insert into staff_notes (id, repair_id, position, body, by_user_id, by_name, at)
  select gen_random_uuid(), id, 99, 'Bin 4', customer_id, 'Sam', now() from repairs where id = $1`;

export const run = (db: Db, statement: string, { id }: { id: string }) =>
  db.executeQuery(CompiledQuery.raw(statement, [id]));
