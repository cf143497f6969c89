import { prepare, type Placeholders } from '../../../db/prepare';
import { visibleRepair, type RepairKey } from '../../repairs/access';

export const wholeThread = prepare((db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key)
    .innerJoin('messages', 'messages.repairId', 'repairs.id')
    .select([
      'messages.kind',
      'messages.senderName',
      'messages.senderRole',
      'messages.body',
      'messages.photoPath',
      'messages.at',
    ])
    .orderBy('messages.position'),
);
export type PrintedMessage = Awaited<ReturnType<typeof wholeThread>>[number];

export const thumbnails = prepare((db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key)
    .innerJoin('photos', 'photos.repairId', 'repairs.id')
    .innerJoin('photoBytes', 'photoBytes.digest', 'photos.digest')
    .select(['photos.id', 'photoBytes.thumbnail']),
);
