import type { Status } from '@mendlane/domain';
import type { Tone } from '@/theme/palette';

export const STAGES = ['booked', 'checkedIn', 'repair', 'ready'] as const;

/** Each status's colour, and how many of the stages it has reached. */
export const STATUS_LOOKS: Record<Status, { tone: Tone; stage: number }> = {
  submitted: { tone: 'grey', stage: 1 },
  accepted: { tone: 'blue', stage: 1 },
  checked_in: { tone: 'violet', stage: 2 },
  diagnosing: { tone: 'violet', stage: 3 },
  info_needed: { tone: 'amber', stage: 3 },
  repairing: { tone: 'violet', stage: 3 },
  ready: { tone: 'emerald', stage: 4 },
  collected: { tone: 'emerald', stage: 4 },
  cancelled: { tone: 'grey', stage: 0 },
  declined: { tone: 'rose', stage: 0 },
};
