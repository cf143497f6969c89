import type { Repair } from '@mendlane/domain';
import { withNeutral } from '@/lib/tolerant';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';

/** The amount that the customer has yet to approve or decline. */
export const unansweredEstimate = ({ estimateMinor, estimateDecision }: Repair): number | null =>
  estimateDecision === null ? estimateMinor : null;

/** The move with which the shop asked its unanswered question. */
export const openQuestion = ({ awaitingReply, events }: Repair) =>
  awaitingReply
    ? events.findLast(({ kind, to }) => kind === 'move' && to === 'info_needed')
    : undefined;

/** The event that set the current estimate. */
export const estimateEvent = ({ events }: Repair) =>
  events.findLast(
    ({ kind, estimateMinor }) => (kind === 'move' || kind === 'estimate') && estimateMinor !== null,
  );

type EstimateState = NonNullable<Repair['estimateDecision']> | 'unanswered';

export const ESTIMATE_LOOKS = withNeutral<EstimateState, { tone: Tone; icon: IconName }>(
  { tone: 'grey', icon: 'pricetag-outline' },
  {
    unanswered: { tone: 'grey', icon: 'hourglass-outline' },
    approved: { tone: 'emerald', icon: 'checkmark-circle' },
    declined: { tone: 'rose', icon: 'close-circle' },
  },
);
