import { randomUUID } from 'node:crypto';
import { madeElsewhere } from '../history';
import { newDevice } from '../repairs';
import { device, only, type RouteCases } from './case';

export const deviceCases: RouteCases = {
  'GET /devices': { by: 'customer', others: 200 },
  'PUT /devices/:id': {
    by: 'customer',
    call: device('', newDevice({ id: undefined })),
    others: [404, 403],
  },
  'PATCH /devices/:id': only('customer', device('', { serial: 'PF3ZK81D' })),
  'POST /devices/:id/merge': only('customer', device('/merge')),
  'GET /devices/:id/history.pdf': only('customer', device('/history.pdf')),
  'GET /devices/:id/history': only('customer', device('/history')),
  'GET /devices/:id/shares': only('customer', device('/shares')),
  'POST /devices/:id/shares': only('customer', (s) => [
    `/devices/${s.record.deviceId}/shares`,
    { id: randomUUID(), notesOf: [s.record.id] },
  ]),
  'GET /history/:token': {
    by: 'anyone',
    call: (s) => [new URL(s.share.url).pathname],
    others: 200,
  },
  'POST /history/:token': {
    by: 'anyone',
    call: (s) => [new URL(s.share.url).pathname, { serial: 'PF3K9XQ7' }],
    others: 200,
  },
  'DELETE /devices/:id/shares/:shareId': only('customer', (s) => [
    `/devices/${s.record.deviceId}/shares/${s.share.id}`,
  ]),
  'GET /added-repairs': { by: 'customer', others: 200 },
  'PUT /added-repairs/:id': only('customer', (s) => [
    s.addedRepairPath,
    madeElsewhere(s.record.deviceId),
  ]),
  'PATCH /added-repairs/:id': only('customer', (s) => [
    s.addedRepairPath,
    { summary: 'New cell.' },
  ]),
  'DELETE /added-repairs/:id': { by: 'customer', call: (s) => [s.addedRepairPath], others: 204 },
};
