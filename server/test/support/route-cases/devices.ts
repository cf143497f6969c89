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
};
