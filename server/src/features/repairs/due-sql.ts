import { sql } from 'kysely';

export const dueMinor = sql<number | null>`repairs.total_minor - repairs.paid_minor`;
