import { sql } from 'kysely';

// In a folder of their own, since repairs/ imports updates/mail/, which reads these too.

export const dueMinor = sql<number | null>`repairs.total_minor - repairs.paid_minor`;

/** Needs a side of the repair, joined as `side`. */
export const awaitingClaim = sql<boolean>`(repairs.walk_in and side.claimed_by is null)`;
