import type { Move } from './move';
import type { Role, Status } from './statuses';

export interface RequiredDetail {
  field: 'confirmedSlot' | 'declineReason' | 'note';
  problem: string;
}

/** The one detail that a move cannot be made without, if it has one. */
export function requiredDetail(to: Status, role: Role): RequiredDetail | null {
  if (to === 'accepted') return { field: 'confirmedSlot', problem: 'Choose a drop-off time.' };
  if (to === 'declined') return { field: 'declineReason', problem: 'Give the customer a reason.' };
  if (to === 'info_needed') return { field: 'note', problem: 'Write your question.' };
  if (to === 'cancelled' && role === 'staff') {
    return { field: 'note', problem: 'Give the customer a reason.' };
  }
  return null;
}

const OWN_DETAILS: [field: keyof Move, to: Status][] = [
  ['confirmedSlot', 'accepted'],
  ['declineReason', 'declined'],
  ['intake', 'checked_in'],
  ['outcome', 'ready'],
  ['workDone', 'ready'],
  ['lines', 'ready'],
  ['warrantyDays', 'ready'],
  ['pickupCode', 'collected'],
];

/** A detail that belongs to another move, and so would be lost if this one were made. */
export function misplacedDetail(move: Move): { field: keyof Move; problem: string } | null {
  for (const [field, to] of OWN_DETAILS) {
    const given = move[field] !== undefined && move[field] !== null;
    if (given && to !== move.to)
      return { field, problem: `Send this only with the move to ${to}.` };
  }
  return null;
}
