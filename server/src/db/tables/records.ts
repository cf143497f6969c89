import type { DeviceKind, Service, Status } from '@mendlane/domain';
import type { ColumnType } from 'kysely';

export interface RecordTables {
  /** The serials that devices had before they were edited or removed. */
  earlierSerials: { ownerId: string; deviceId: string; serial: string };
  /** Links to a device's history. Revoking one makes it expire at once. */
  deviceShares: {
    id: string;
    ownerId: string;
    deviceId: string;
    token: string;
    notesOf: string[];
    createdAt: Date;
    expiresAt: Date;
  };
  /** Repairs made elsewhere, as their owner tells them. */
  addedRepairs: {
    id: string;
    ownerId: string;
    deviceId: string;
    date: ColumnType<Date, string, string>;
    services: Service[];
    shopName: string | null;
    summary: string | null;
    photoPaths: string[];
  };
  /** The shop's terms as a repair's slip first bore them. Frozen with the record. */
  slipTerms: { repairId: string; terms: string };
  /** Warranties whose one reminder has been queued. A row goes once its warranty has ended. */
  warrantyReminders: { repairId: string; lastDay: string };
  /** Those whose words an earlier release wrote. */
  recordsToReindex: { repairId: string };
  /** What reports count of a record. A trigger adds the row, unless the entry was voided. */
  recordFigures: {
    repairId: string;
    shopId: string;
    closedAt: Date;
    /** The shop's at the time. */
    zone: string;
    ending: 'collected' | 'no_show' | 'cancelled' | 'declined';
    technicianId: string | null;
    turnaroundMinutes: number | null;
    walkIn: boolean;
    underWarranty: boolean;
    repaired: boolean;
    kind: DeviceKind;
    services: Service[];
    currency: string;
  } & Record<'billedMinor' | 'taxMinor' | 'dueMinor' | 'leftMinor', number | null>;
  /** Two rows a closed repair: what its customer and its shop each find it by. */
  recordIndex: {
    partyId: string;
    closedAt: Date;
    repairId: string;
    /** The epoch when there was no warranty. */
    warrantyEndsAt: Date;
    /** Of closing, in shop time. */
    year: number;
    status: Status;
    kind: DeviceKind;
    /** Empty when they would not fit in an index entry. They are then in `longWords`. */
    words: string;
    longWords: string | null;
    /** Of either, by `signatureOf`. */
    signature: string;
  };
}
