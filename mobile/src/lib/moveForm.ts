import {
  chargeLineSchema,
  editableMoney,
  moveSchema,
  newEstimateSchema,
  outcomeField,
  parseMoney,
  requiredDetail,
  totalOf,
  typedLinesSchema,
  type Move,
  type Repair,
  type Status,
} from '@mendlane/domain';
import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { region } from '@/platform/region';

const lineRowSchema = chargeLineSchema.extend({ amountMinor: z.string() });
type LineRow = z.infer<typeof lineRowSchema>;

const typedMoveSchema = moveSchema.extend({
  estimate: z.string(),
  lines: z.array(lineRowSchema),
  warrantyDays: z.number().or(z.nan()).optional(),
});
export type TypedMove = z.input<typeof typedMoveSchema>;

export interface MoveFieldProps {
  control: Control<TypedMove, unknown, Move>;
  repair: Repair;
}

export const takesEstimate = (to: Status): boolean =>
  to === 'accepted' || to === 'diagnosing' || to === 'info_needed' || to === 'repairing';

const readMoney = (text: string, currency: string) =>
  parseMoney(text, currency, region.decimalMark);

export const typedEstimate = ({ estimateMinor, currency }: Repair): string =>
  estimateMinor === null ? '' : editableMoney(estimateMinor, currency, region.decimalMark);

/** Why work would start at a price that the customer has not agreed to, if it would. */
export function missingApproval(repair: Repair, opened: Repair, estimate: string) {
  const typed = readMoney(estimate, repair.currency);
  const known = [opened.estimateMinor, repair.estimateMinor];
  if (typed.ok && !known.includes(typed.value)) return 'revised';
  if (repair.estimateMinor === null || repair.estimateDecision === 'approved') return null;
  return repair.estimateDecision ?? 'unanswered';
}

/** Everything that was written into a move's form since it opened. */
export const typedWords = ({ intake, estimate, ...move }: TypedMove, opened: Repair) => [
  intake?.serial === opened.device.serial ? null : intake?.serial,
  intake?.condition,
  intake?.accessories,
  move.workDone,
  ...move.lines.map(({ description, amountMinor }) => `${description} ${amountMinor}`),
  move.declineReason,
  move.note,
  estimate === typedEstimate(opened) ? null : estimate,
];

/** An estimate sent by itself, outside any move. */
export const estimateFormSchema = ({ estimateMinor, currency }: Repair) =>
  z
    .object({ estimate: z.string(), note: newEstimateSchema.shape.note })
    .transform(({ estimate, note }, context) => {
      const amount = readMoney(estimate, currency);
      if (!amount.ok || amount.value === estimateMinor) {
        const message = amount.ok ? t('plans.estimate.same') : amount.problem;
        context.addIssue({ code: 'custom', path: ['estimate'], message });
      }
      return { estimateMinor: amount.ok ? amount.value : 0, note };
    });

/** The sum of the amounts that can be read so far. */
export const runningTotal = (rows: LineRow[], currency: string): number =>
  totalOf(
    rows
      .map((row) => readMoney(row.amountMinor, currency))
      .map((amount) => ({ amountMinor: amount.ok ? amount.value : 0 })),
  );

export const isBlankRow = ({ description, amountMinor }: LineRow): boolean =>
  `${description}${amountMinor}`.trim() === '';

/** A staff move as it is typed, read into the move that is sent. */
export const moveFormSchema = (repair: Repair) =>
  typedMoveSchema.transform(({ estimate, lines, warrantyDays, ...move }, context): Move => {
    const refuse = (path: PropertyKey[], message: string) =>
      context.addIssue({ code: 'custom', path, message });

    function checked<Value>(field: keyof Move, schema: z.ZodType<Value>, value: unknown) {
      const { data, error } = schema.safeParse(value);
      for (const { path, message } of error?.issues ?? []) refuse([field, ...path], message);
      return data;
    }

    function amountAt(path: PropertyKey[], text: string): number {
      const amount = readMoney(text, repair.currency);
      if (!amount.ok) refuse(path, amount.problem);
      return amount.ok ? amount.value : 0;
    }

    const detail = requiredDetail(move.to, 'staff');
    if (detail && !move[detail.field]) refuse([detail.field], detail.problem);

    if (move.to === 'ready') {
      const priced = lines.map((row, index) => ({
        ...row,
        amountMinor: amountAt(['lines', index, 'amountMinor'], row.amountMinor),
      }));
      const days = move.outcome === 'repaired' ? warrantyDays : undefined;
      return {
        ...move,
        outcome: checked('outcome', outcomeField, move.outcome),
        lines: checked('lines', typedLinesSchema, priced),
        warrantyDays: checked('warrantyDays', moveSchema.shape.warrantyDays, days),
      };
    }

    if (!takesEstimate(move.to) || estimate.trim() === '') return move;
    const estimateMinor = amountAt(['estimate'], estimate);
    return estimateMinor === repair.estimateMinor ? move : { ...move, estimateMinor };
  });
