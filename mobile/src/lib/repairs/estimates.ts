import { hasLapsed, type Repair } from '@mendlane/domain';
import { withNeutral } from '@/lib/tolerant';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';

type EstimateState = NonNullable<Repair['estimateDecision']> | 'unanswered' | 'lapsed';

export const estimateState = (repair: Repair): EstimateState =>
  repair.estimateDecision ?? (hasLapsed(repair) ? 'lapsed' : 'unanswered');

/** The amount that the customer has yet to approve or decline. */
export const unansweredEstimate = (repair: Repair): number | null =>
  estimateState(repair) === 'unanswered' ? repair.estimateMinor : null;

export const ESTIMATE_LOOKS = withNeutral<EstimateState, { tone: Tone; icon: IconName }>(
  { tone: 'grey', icon: 'pricetag-outline' },
  {
    unanswered: { tone: 'grey', icon: 'hourglass-outline' },
    lapsed: { tone: 'grey', icon: 'time-outline' },
    approved: { tone: 'emerald', icon: 'checkmark-circle' },
    declined: { tone: 'rose', icon: 'close-circle' },
  },
);
