export const ACTIVE_STATUSES = [
  'submitted',
  'accepted',
  'checked_in',
  'diagnosing',
  'info_needed',
  'repairing',
  'ready',
] as const;
export const CLOSED_STATUSES = ['collected', 'cancelled', 'declined'] as const;
export const STATUSES = [...ACTIVE_STATUSES, ...CLOSED_STATUSES] as const;

export type ActiveStatus = (typeof ACTIVE_STATUSES)[number];
export type ClosedStatus = (typeof CLOSED_STATUSES)[number];
export type Status = ActiveStatus | ClosedStatus;

/** A person's role, which is also their side of a repair. */
export const ROLES = ['customer', 'staff'] as const;
export type Role = (typeof ROLES)[number];

/** From each status, where a repair may go and who may take it there. The usual move is first. */
const MOVES: Record<Status, Partial<Record<Status, readonly Role[]>>> = {
  submitted: { accepted: ['staff'], declined: ['staff'], cancelled: ['customer'] },
  accepted: { checked_in: ['staff'], cancelled: ['customer', 'staff'] },
  checked_in: { diagnosing: ['staff'] },
  diagnosing: { repairing: ['staff'], info_needed: ['staff'], ready: ['staff'] },
  info_needed: { repairing: ['staff'], diagnosing: ['staff'] },
  repairing: { ready: ['staff'], info_needed: ['staff'] },
  ready: { collected: ['staff'] },
  collected: {},
  cancelled: {},
  declined: {},
};

export const isClosed = (status: Status): status is ClosedStatus =>
  (CLOSED_STATUSES as readonly Status[]).includes(status);

export const canMove = (from: Status, to: Status, role: Role): boolean =>
  MOVES[from][to]?.includes(role) ?? false;

export const nextStatuses = (from: Status, role: Role): Status[] =>
  (Object.keys(MOVES[from]) as Status[]).filter((to) => canMove(from, to, role));
