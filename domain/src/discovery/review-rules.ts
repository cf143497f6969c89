import { REVIEWS } from '../limits';
import type { Status } from '../repairs/statuses';
import { isFamilyNameFirst } from '../text';
import { DAY_MS } from '../time/zones';

export const REVIEW_OBSTACLES = ['team_cannot_review', 'not_collected', 'review_too_late'] as const;

interface Reviewable {
  status: Status;
  closedAt: Date | string | null;
  /** The writer is on the shop's team, or ever was. */
  ofTeam?: boolean;
  /** There is a review already, which can be edited at any time. */
  written?: boolean;
}

/** Why a review of this repair cannot be saved, if so. */
export function reviewObstacle({ status, closedAt, ofTeam, written }: Reviewable, now: Date) {
  if (ofTeam) return 'team_cannot_review';
  if (status !== 'collected' || !closedAt) return 'not_collected';
  const late = now.getTime() - new Date(closedAt).getTime() > REVIEWS.days * DAY_MS;
  return late && !written ? 'review_too_late' : null;
}

/**
 * All of a name that a review shows. An e-mail address typed as a name loses its domain.
 * Nothing tells where 山田太郎 divides, so such a name gives none, rather than all of itself.
 */
export function firstNameOf(name: string): string {
  const [first = '', second = ''] = name.trim().split(/[\s,@・]+/u);
  if (!isFamilyNameFirst(first.normalize('NFKC'))) return first;
  if (name.includes('@')) return '';
  // Katakana spells names in either order. Only the dot of a foreign one tells which.
  if (/^[\u30a1-\u30fa\uff66-\uff9d]/.test(first)) return name.includes('・') ? first : '';
  return second;
}
