import type { Generated } from 'kysely';

export interface NoticeTables {
  /** One e-mail that one person is owed. It is deleted once sent or no longer called for. */
  notices: {
    id: Generated<string>;
    repairId: string;
    userId: string;
    kind: 'event' | 'addendum' | 'unread' | 'unanswered' | 'drop_off' | 'uncollected';
    /** Of the event or addendum that caused it. Unread messages share position 0. */
    position: number;
    dueAt: Date;
    tries: Generated<number>;
    /** While this is ahead of the database's clock, a process is sending it. */
    heldUntil: Date | null;
  };
}
