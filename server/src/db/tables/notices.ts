import type { Generated } from 'kysely';

export interface NoticeTables {
  /** An e-mail owed about a shop's approval: `review` to support, the others to its owner. */
  shopNotices: {
    id: Generated<string>;
    shopId: string;
    kind: 'review' | 'approved' | 'suspended';
    dueAt: Generated<Date>;
    tries: Generated<number>;
    heldUntil: Date | null;
  };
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
