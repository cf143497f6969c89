import {
  LIMITS,
  paidOf,
  dateInZone,
  paymentsFault,
  type NewPayment,
  type Payment,
} from '@mendlane/domain';
import type { Insertable } from 'kysely';
import { prepare, type Placeholders } from '../../../db/prepare';
import type { Tables } from '../../../db/tables';
import { invalidField, Refusal, refuseField } from '../../../http/refusal';
import { addEvent, type Effects } from '../add-event';
import { requireOpen, requireStaff } from '../guards';
import type { LockedRepair } from '../locked-repair';
import { repairAddition, repairChange } from '../repair-action';

type PaymentRow = Omit<Insertable<Tables['payments']>, 'removed'>;

const insertPayment = prepare((db, row: Placeholders<PaymentRow>) => {
  const { id, repairId, shopId, day, currency, method, netMinor } = row;
  return db
    .insertInto('payments')
    .values({ id, repairId, shopId, day, currency, method, netMinor })
    .onConflict((clash) => clash.column('id').doNothing())
    .returning('id');
});

const findPayment = prepare((db, key: Placeholders<Pick<PaymentRow, 'id' | 'repairId'>>) =>
  db
    .selectFrom('payments')
    .select(['method', 'netMinor'])
    .where('id', '=', key.id)
    .where('repairId', '=', key.repairId),
);

const paymentEffects = (payments: Payment[]): Effects => ({
  payments: JSON.stringify(payments),
  paidMinor: paidOf(payments),
});

/** Notes a new payment by staff on an open repair, and gives the repair for the write's next step. */
export async function notePayment(
  locked: LockedRepair,
  { id, amountMinor, method, refund = false }: NewPayment,
  /** Where the request holds the payment, like `deposit.`. */
  path = '',
): Promise<LockedRepair> {
  const { trx, repair, now } = locked;
  const deposit = !refund && repair.status !== 'ready';
  const payment = { id, amountMinor, method, refund, deposit, at: now.toISOString() };
  const payments = [...repair.payments, payment];
  if (payments.length > LIMITS.payments) throw new Refusal('payment_limit');
  const fault = paymentsFault(payments);
  if (fault) throw invalidField(`${path}amountMinor`, fault);

  const { shopId, currency } = repair;
  const day = dateInZone(now, repair.shop.timezone);
  const netMinor = paidOf([payment]);
  const row = { id, repairId: repair.id, shopId, day, currency, method, netMinor };
  const [inserted] = await insertPayment(trx, row);
  if (!inserted) throw refuseField('id_taken', `${path}id`);
  return addEvent(
    { ...locked, repair: { ...repair, payments } },
    { kind: refund ? 'refund' : 'payment', detail: { payment } },
    paymentEffects(payments),
  );
}

export const addPayment = repairAddition(async (locked, payment: NewPayment) => {
  requireStaff(locked);
  const [earlier] = await findPayment(locked.trx, { id: payment.id, repairId: locked.repair.id });
  if (earlier?.method === payment.method && earlier.netMinor === paidOf([payment])) return false;
  await requireOpen(locked);
  await notePayment(locked, payment);
  return true;
});

/** Its row stays, so that a late repeat of the payment cannot bring it back. */
export const removePayment = repairChange(async (locked, id: string) => {
  const { trx, repair } = locked;
  requireStaff(locked);
  const [noted] = await findPayment(trx, { id, repairId: repair.id });
  if (!noted) throw new Refusal('not_found');
  const payment = repair.payments.find((standing) => standing.id === id);
  if (!payment) return;
  await requireOpen(locked);

  const payments = repair.payments.filter((standing) => standing !== payment);
  const problem = paymentsFault(payments);
  if (problem) throw new Refusal('invalid', { problem });
  await trx.updateTable('payments').set({ removed: true }).where('id', '=', id).execute();
  await addEvent(
    locked,
    { kind: 'payment_removed', detail: { payment } },
    paymentEffects(payments),
  );
});
