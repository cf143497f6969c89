import { typedWorkSchema } from '../bench/work';
import { problem, type Problem } from '../problem';
import type { Move } from './move';
import type { Role, Status } from './statuses';

export interface RequiredDetail {
  field: 'confirmedSlot' | 'declineReason' | 'note';
  problem: Problem;
}

/** The one detail that a move cannot be made without, if it has one. */
export function requiredDetail(to: Status, role: Role): RequiredDetail | null {
  if (to === 'accepted') return { field: 'confirmedSlot', problem: 'slot_needed' };
  if (to === 'declined') return { field: 'declineReason', problem: 'reason_needed' };
  if (to === 'info_needed') return { field: 'note', problem: 'question_needed' };
  if (to === 'cancelled' && role === 'staff') {
    return { field: 'note', problem: 'reason_needed' };
  }
  return null;
}

const OWN_DETAILS: [field: keyof Move, to: Status][] = [
  ['confirmedSlot', 'accepted'],
  ['declineReason', 'declined'],
  ['noShow', 'cancelled'],
  ['intake', 'checked_in'],
  ...typedWorkSchema.keyof().options.map((field): [keyof Move, Status] => [field, 'ready']),
  ['dueMinor', 'collected'],
  ['pickupCode', 'collected'],
];

/** A detail that belongs to another move, and so would be lost if this one were made. */
export function misplacedDetail(move: Move): { field: keyof Move; problem: Problem } | null {
  for (const [field, to] of OWN_DETAILS) {
    const given = move[field] !== undefined && move[field] !== null;
    if (given && to !== move.to) return { field, problem: problem('misplaced_detail', { to }) };
  }
  return null;
}
