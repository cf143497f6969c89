import type { EstimateAnswer } from './estimate';
import type { Repair, StatusEvent } from './repair';
import { isClosed, type Role } from './statuses';

type Timeline = Pick<Repair, 'status' | 'estimateMinor' | 'estimateDecision' | 'events'>;

const DECISIONS: Partial<Record<StatusEvent['kind'], EstimateAnswer['decision']>> = {
  estimate_approved: 'approved',
  estimate_declined: 'declined',
};

const setsEstimate = ({ kind, estimateMinor }: StatusEvent): boolean =>
  (kind === 'move' || kind === 'estimate') && estimateMinor !== null;

/** The event that set the current estimate. */
export const estimateEvent = ({ events }: Timeline) => events.filter(setsEstimate).at(-1);

/** The move with which the shop asked its question, while the repair is in info_needed. */
export const questionEvent = ({ status, events }: Timeline) =>
  status === 'info_needed' ? events.filter(({ kind }) => kind === 'move').at(-1) : undefined;

/** Whether the question came with the current estimate, so that answering that answers both. */
export const asksAboutEstimate = (repair: Timeline): boolean =>
  repair.estimateMinor !== null && questionEvent(repair)?.estimateMinor === repair.estimateMinor;

/** The work ended with no answer. An estimate that is sent after that can still have one. */
export const hasLapsed = (repair: Timeline): boolean =>
  repair.status === 'ready' &&
  repair.estimateMinor !== null &&
  repair.estimateDecision === null &&
  estimateEvent(repair)?.from !== 'ready';

interface StandingAnswer extends EstimateAnswer {
  byRole: Role;
  /** False once the estimate has been revised. */
  current: boolean;
}

/** The answers that nobody has taken back, oldest first. */
function standingAnswers({ events }: Timeline): StandingAnswer[] {
  const answers: StandingAnswer[] = [];
  let amountMinor = 0;
  for (const event of events) {
    const decision = DECISIONS[event.kind];
    if (decision) answers.push({ decision, amountMinor, byRole: event.byRole, current: true });
    if (event.kind === 'decision_withdrawn') answers.pop();
    if (setsEstimate(event) && event.estimateMinor !== amountMinor) {
      amountMinor = event.estimateMinor ?? 0;
      for (const answer of answers) answer.current = false;
    }
  }
  return answers;
}

/** Staff can take back what they recorded, but never the customer's own answer. */
export const canWithdrawDecision = (repair: Timeline): boolean =>
  !isClosed(repair.status) &&
  repair.estimateDecision !== null &&
  standingAnswers(repair).at(-1)?.byRole === 'staff';

/** How the estimate stood before its latest answer. */
export function beforeLastAnswer(
  repair: Timeline,
): Pick<Repair, 'estimateDecision' | 'approvedMinor'> {
  const earlier = standingAnswers(repair).slice(0, -1);
  return {
    estimateDecision: earlier.filter(({ current }) => current).at(-1)?.decision ?? null,
    approvedMinor:
      earlier.filter(({ decision }) => decision === 'approved').at(-1)?.amountMinor ?? null,
  };
}
