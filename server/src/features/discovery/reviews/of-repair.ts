import { reviewObstacle, type RepairReview, type Service } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';
import { found } from '../../../http/refusal';
import { visibleRepair, type RepairKey } from '../../repairs/access';
import { isOfTeam } from '../../updates/mail/review-invitation';
import { findReview, toReview } from './queries';

const findReviewable = prepare((db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key)
    .select(['status', 'closedAt', 'shop', 'role'])
    // What was done, or else what was asked for.
    .select(sql<Service | null>`coalesce(services[1], service)`.as('service'))
    .select(isOfTeam.as('ofTeam')),
);

export async function readReviewState(db: Db, key: RepairKey, now: Date) {
  const repair = found(await findReviewable(db, key));
  const stored = await findReview(db, key.id);
  const obstacle = reviewObstacle({ ...repair, written: stored !== undefined }, now);
  return { ...repair, stored, obstacle } as const;
}

export async function readRepairReview(db: Db, key: RepairKey, now: Date): Promise<RepairReview> {
  const { stored, shop, role, obstacle } = await readReviewState(db, key, now);
  return { review: stored ? toReview(stored, shop.timezone, role) : null, obstacle };
}
