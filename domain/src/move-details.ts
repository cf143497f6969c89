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
