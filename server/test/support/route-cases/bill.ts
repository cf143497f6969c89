import type { Scene } from '../scene';
import { only, open, type RouteCases } from './case';

const depositId = (s: Scene) => s.finished.device.id;

export const billCases: RouteCases = {
  'PATCH /repairs/:id/intake': only('staff', open('/intake', { condition: 'Scuffed lid' })),
  'PATCH /repairs/:id/work': only('staff', (s) => [
    `/repairs/${s.finished.id}/work`,
    { summary: 'Cable replaced.' },
  ]),
  'POST /repairs/:id/payments': only('staff', (s) =>
    open('/payments', { id: depositId(s), amountMinor: 5000, method: 'card' })(s),
  ),
  'DELETE /repairs/:id/payments/:paymentId': only('staff', (s) =>
    open(`/payments/${depositId(s)}`)(s),
  ),
};
