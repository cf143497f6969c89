import type { Generated } from 'kysely';

export interface WalkInTables {
  /** One for each walk-in, beside the record. Its name and phone number are the repair's. */
  contacts: {
    /** An empty row of `users`, which holds the customer's side until a claim. */
    id: string;
    repairId: string;
    /** Kept after a claim, so that a repeat gets the same answer. */
    token: string;
    email: string | null;
    /** The address gets the events after this one. Null while it gets no mail. */
    mailedAfter: number | null;
    /** The account of the past customer whom staff picked. */
    offeredTo: string | null;
    offerDeclined: Generated<boolean>;
  };
  /** Filled by a trigger, with one row a repair. */
  customerIndex: {
    repairId: string;
    shopId: string;
    /** Shared by one customer's repairs at the shop: their account's id, or their first contact's. */
    personId: string;
    createdAt: Date;
    /** Empty for a voided entry. */
    words: string;
  };
}
