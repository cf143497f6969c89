import type { Message, MessageKind } from './message';
import type { Repair } from './repair';
import { canMove, isClosed, type Role, type Status } from './statuses';

type State = Pick<Repair, 'status' | 'awaitingReply'>;

/** Why a move cannot be made now, or null. No move passes a question that has no reply. */
export function moveRefusal({ status, awaitingReply }: State, to: Status, role: Role) {
  if (!canMove(status, to, role)) return 'move_not_allowed';
  return awaitingReply ? 'reply_needed' : null;
}

/** Why a message cannot be sent now, or null. Only staff reply in the customer's stead. */
export function messageRefusal({ status, awaitingReply }: State, kind: MessageKind, role: Role) {
  if (isClosed(status)) return 'repair_closed';
  if (kind === 'text') return null;
  if (role !== 'staff') return 'not_allowed';
  return awaitingReply ? null : 'no_open_question';
}

/** Whether a message is of a kind that settles the shop's question, if it came after that. */
export const isReply = ({ kind, senderRole }: Pick<Message, 'kind' | 'senderRole'>): boolean =>
  senderRole === 'customer' || kind === 'recorded_answer' || kind === 'unreachable';
