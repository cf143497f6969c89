import type { DeviceKind, ReviewReport, Service } from '@mendlane/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ReviewTables {
  reviews: {
    id: Generated<string>;
    /** Rises in the order of writing. An edit keeps it. */
    position: GeneratedAlways<string>;
    repairId: string;
    shopId: string;
    customerId: string;
    stars: number;
    body: string | null;
    deviceKind: DeviceKind;
    service: Service | null;
    createdAt: Date;
    editedAt: Date | null;
    reply: string | null;
    repliedAt: Date | null;
    reportReason: ReviewReport['reason'] | null;
    reportNote: string | null;
    reportedAt: Date | null;
    /** The admin has read the report and left the review up. */
    reportSettled: Generated<boolean>;
    hidden: Generated<boolean>;
    /** By everyone on the shop's team. */
    unread: Generated<boolean>;
  };
  /** Repairs whose customers have written a review or said no, and are not asked again. */
  answeredReviewRequests: { repairId: string; customerId: string; wasHidden: Generated<boolean> };
  /** Kept by a trigger on `shopStaff`. They cannot review that shop. */
  formerMembers: { userId: string; shopId: string };
}
