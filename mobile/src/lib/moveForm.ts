import {
  moveSchema,
  parseMoney,
  requiredDetail,
  type Move,
  type Repair,
  type Status,
} from '@mendlane/domain';
import * as z from 'zod';
import { region } from '@/platform/region';

const typedMoveSchema = moveSchema.extend({ estimate: z.string() });
export type TypedMove = z.input<typeof typedMoveSchema>;

export const takesEstimate = (to: Status): boolean =>
  to === 'accepted' || to === 'diagnosing' || to === 'info_needed' || to === 'repairing';

/** A staff move as it is typed, read into the move that is sent. */
export const moveFormSchema = (repair: Repair) =>
  typedMoveSchema.transform(({ estimate, ...move }, context): Move => {
    const refuse = (field: keyof TypedMove, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    const detail = requiredDetail(move.to, 'staff');
    if (detail && !move[detail.field]) refuse(detail.field, detail.problem);
    if (estimate.trim() === '') return move;

    const amount = parseMoney(estimate, repair.currency, region.decimalMark);
    if (!amount.ok) refuse('estimate', amount.problem);
    return amount.ok && amount.value !== repair.estimateMinor
      ? { ...move, estimateMinor: amount.value }
      : move;
  });
