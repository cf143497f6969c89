import { randomUUID } from 'node:crypto';
import type { RouteCases } from './case';

export const accountCases: RouteCases = {
  'POST /auth/code': {
    by: 'anyone',
    call: () => ['/auth/code', { email: `${randomUUID()}@example.com` }],
    others: 202,
  },
  'POST /auth/verify': { by: 'anyone', call: (s) => ['/auth/verify', s.codes.pop()], others: 200 },
  'GET /me': { by: 'customer', others: 200 },
  'PATCH /me': { by: 'customer', call: () => ['/me', { name: 'Noor Haddad' }], others: 200 },
  'GET /me/data.zip': { by: 'customer', others: 200 },
  'GET /me/deletion': { by: 'customer', others: 200 },
  'GET /me/sessions': { by: 'customer', others: 200 },
};
