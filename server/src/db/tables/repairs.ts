import type {
  Addendum,
  ChargeLine,
  Device,
  Message,
  Payment,
  RecordLink,
  Repair,
  Role,
  Service,
  StaffNote,
  Status,
  StatusEvent,
} from '@mendlane/domain';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

type DateColumn = ColumnType<Date | null, string | null, string | null>;

export interface RepairTables {
  devices: Device & { ownerId: string; savedAt: Date };
  /** `customer`, `shop` and `device` are copies, so that later edits change no record. */
  repairs: Pick<Repair, 'customer' | 'shop' | 'device'> & {
    id: string;
    reference: string;
    /** Who booked it, or a walk-in's contact for good. `holderId` gives whose it is now. */
    customerId: string;
    walkIn: Generated<boolean>;
    shopId: string;
    deviceId: string;
    issue: string;
    service: Service | null;
    shownPrice: NonNullable<Repair['shownPrice']> | null;
    photoPaths: Generated<string[]>;
    preferredSlot: Date | null;
    confirmedSlot: Date | null;
    status: Status;
    estimateMinor: number | null;
    estimateDecision: Repair['estimateDecision'];
    approvedMinor: number | null;
    currency: string;
    intake: Repair['intake'];
    outcome: Repair['outcome'];
    workDone: string | null;
    lines: JSONColumnType<ChargeLine[], string | undefined>;
    services: Generated<Repair['services']>;
    summary: string | null;
    discountMinor: Generated<number>;
    tax: Repair['tax'];
    taxMinor: Generated<number>;
    totalMinor: number | null;
    payments: JSONColumnType<Payment[], string | undefined>;
    paidMinor: Generated<number>;
    receiptNumber: number | null;
    taxNumber: string | null;
    warrantyDays: number | null;
    warrantyMonths: number | null;
    warrantyUntil: DateColumn;
    readyBy: DateColumn;
    partsDue: DateColumn;
    assigneeId: string | null;
    reachPhone: string | null;
    followsId: string | null;
    followsReason: RecordLink['reason'] | null;
    declineReason: string | null;
    awaitingReply: Generated<boolean>;
    pickupCode: string | null;
    pickupCodeChecked: boolean | null;
    eventCount: number;
    messageCount: Generated<number>;
    createdAt: Date;
    updatedAt: Date;
    closedAt: Date | null;
  };
  statusEvents: Omit<StatusEvent, 'id' | 'confirmedSlot' | 'readyBy' | 'at'> & {
    id: Generated<string>;
    position: number;
    confirmedSlot: Date | null;
    readyBy: DateColumn;
    at: Date;
  };
  messages: Omit<Message, 'at' | 'readAt'> & { at: Date; writtenAfter: number | null };
  addenda: Omit<Addendum, 'at'> & {
    repairId: string;
    position: number;
    byUserId: string;
    at: Date;
  };
  staffNotes: Omit<StaffNote, 'at'> & {
    repairId: string;
    position: number;
    byUserId: string;
    at: Date;
  };
  /** What `repairs.payments` lists, for sums over many repairs. */
  payments: Pick<Payment, 'id' | 'method'> & {
    repairId: string;
    shopId: string;
    /** By the shop's calendar. */
    day: ColumnType<Date, string, never>;
    currency: string;
    /** Below 0 for a refund. */
    netMinor: number;
    /** It was noted by mistake, and counts for nothing. */
    removed: Generated<boolean>;
  };
  photos: {
    id: string;
    /** Null until the photo is attached. */
    repairId: string | null;
    /** Set instead for the receipt of a repair made elsewhere. */
    addedRepairId: string | null;
    uploaderId: string;
    digest: Buffer;
    uploadedAt: Date;
  };
  /** A trigger deletes a row with the last photo that uses it. */
  photoBytes: { digest: Buffer; image: Buffer; thumbnail: Buffer };
  /** Two rows a repair: what its customer and its shop each have of it. */
  repairSides: {
    repairId: string;
    /** The customer's id or the shop's. */
    partyId: string;
    role: Role;
    active: Generated<boolean>;
    /** Where the repair's latest change stands in the party's feed. */
    sequence: Generated<string>;
    version: Generated<number>;
    seenEvents: Generated<number>;
    seenMessages: Generated<number>;
    seenAddenda: Generated<number>;
    /** When the mark passed each message, by its position. It ends at `seenMessages`. */
    readTimes: (Date | null)[] | null;
    /** Stored, so that an index can find the closed repairs that still need attention. */
    unreadAddenda: Generated<number>;
    otherSideGone: Generated<boolean>;
    /** On both sides of a walk-in: the account that has claimed it. */
    claimedBy: string | null;
    /** The customer's saved device, where that is no longer the one that was booked. */
    filedUnder: string | null;
    /** Where it goes back to, if the typed serial that moved it turns out to be a mistake. */
    filedBefore: string | null;
  };
  /** Every sequence number that each feed has stood at. */
  feedSequences: { partyId: string; sequence: string; outdatedAt: Date | null };
  /** Sides that have changed, and take their place in their feed when it is next read. */
  unpublishedSides: { partyId: string; repairIds: string[] };
}
