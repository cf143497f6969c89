import { photoForm } from '../photos';
import { lookUp, note, only, open, type RouteCases } from './case';

export const repairCases: RouteCases = {
  'GET /repairs': lookUp('/repairs?threads=true'),
  'POST /repairs': { by: 'customer', call: (s) => ['/repairs', s.booking()], others: [201, 403] },
  'GET /repairs/:id': only('customer', open()),
  'GET /repairs/:id/shop': only('customer', open('/shop')),
  'POST /repairs/:id/status': only('staff', open('/status', { to: 'repairing' })),
  'POST /repairs/:id/estimate/answer': only(
    'customer',
    open('/estimate/answer', { decision: 'approved', amountMinor: 9000 }),
  ),
  'POST /repairs/:id/estimate/answer/withdraw': only('staff', (s) => [
    `/repairs/${s.expected.id}/estimate/answer/withdraw`,
    s.quoted,
  ]),
  'POST /repairs/:id/estimate': only('staff', open('/estimate', { estimateMinor: 9900 })),
  'POST /repairs/:id/ready-by': only('staff', open('/ready-by', { readyBy: '2027-03-05' })),
  'POST /repairs/:id/reschedule': only('customer', (s) => [
    `/repairs/${s.expected.id}/reschedule`,
    { confirmedSlot: '2027-03-03T15:00:00.000Z' },
  ]),
  'POST /repairs/:id/notes': only('staff', (s) => open('/notes', note())(s)),
  'POST /photos': { by: 'customer', call: () => ['/photos', photoForm()], others: 201 },
  'GET /photos/:id': only('staff', (s) => [s.photoPath]),
  'POST /repairs/:id/read': only('customer', open('/read', { events: 1, messages: 1 })),
  'POST /repairs/read': {
    by: 'staff',
    call: (s) => ['/repairs/read', { marks: [{ repairId: s.repair.id, events: 1, messages: 1 }] }],
    others: 204,
  },
  'GET /repairs/:id/messages': only('customer', open('/messages')),
  'POST /repairs/:id/messages': only('customer', (s) => open('/messages', note())(s)),
};
