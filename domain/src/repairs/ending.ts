import { canMove, isClosed, type Role, type Status } from './statuses';

export const VOID_CAUSE = 'entered_by_mistake';

/** Why a repair ended without anyone writing a reason. */
export const ENDING_CAUSES = ['account_deleted', 'shop_closed', VOID_CAUSE] as const;
type EndingCause = (typeof ENDING_CAUSES)[number];

/**
 * The move that ends a repair for a side that leaves for good, or null if it has ended. It may
 * cancel after check-in, since nobody is left to hand the device back.
 */
export function endingMove(from: Status, leaver: Role) {
  if (isClosed(from)) return null;
  return {
    to: canMove(from, 'declined', leaver) ? 'declined' : 'cancelled',
    cause: leaver === 'staff' ? 'shop_closed' : 'account_deleted',
  } as const;
}

interface Said {
  note: string | null;
  cause?: EndingCause | null;
}
type Translate = (key: `endings.${EndingCause}`) => string;

/** What an event says, in its reader's language. A later server's cause is told by the note. */
export const noteOf = ({ note, cause }: Said, t: Translate): string | null =>
  cause && ENDING_CAUSES.includes(cause) ? t(`endings.${cause}`) : note;

/** Closed, but no service record, whatever its status says. */
export const isVoided = ({ events }: { events: Said[] }): boolean =>
  events.at(-1)?.cause === VOID_CAUSE;

/** Why a repair was declined or cancelled. */
export function endingReason(
  { events, declineReason }: { events: (Said & { kind: string })[]; declineReason: string | null },
  t: Translate,
): string | null {
  const last = events.filter(({ kind }) => kind === 'move').at(-1);
  return noteOf({ note: declineReason ?? last?.note ?? null, cause: last?.cause }, t);
}
