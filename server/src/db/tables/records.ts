import type { DeviceKind, Status } from '@mendlane/domain';

export interface RecordTables {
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
  };
}
