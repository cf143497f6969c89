import { randomUUID } from 'node:crypto';
import { only, open, type RouteCases } from './case';

const deposit = { id: randomUUID(), amountMinor: 5000, method: 'card' };

export const billCases: RouteCases = {
  'PATCH /repairs/:id/intake': only('staff', open('/intake', { condition: 'Scuffed lid' })),
  'PATCH /repairs/:id/work': only('staff', (s) => [
    `/repairs/${s.finished.id}/work`,
    { summary: 'Cable replaced.' },
  ]),
  'POST /repairs/:id/payments': only('staff', open('/payments', deposit)),
  'DELETE /repairs/:id/payments/:paymentId': only('staff', open(`/payments/${deposit.id}`)),
};
