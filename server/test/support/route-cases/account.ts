import { randomUUID } from 'node:crypto';
import type { RouteCases } from './case';

export const accountCases: RouteCases = {
  'POST /auth/code': {
    by: 'anyone',
    call: () => ['/auth/code', { email: `${randomUUID()}@example.com` }],
    others: 202,
  },
  'POST /auth/verify': { by: 'anyone', call: (s) => ['/auth/verify', s.codes.pop()], others: 200 },
  'POST /auth/revoke': {
    by: 'anyone',
    call: () => ['/auth/revoke', { tokenHash: '0'.repeat(64) }],
    others: 204,
  },
  'POST /me/email/code': {
    by: 'customer',
    call: () => ['/me/email/code', { email: `${randomUUID()}@example.com` }],
    others: 202,
  },
  // As a repeat of the customer's own change. To anyone else, it is an address with no code.
  'POST /me/email': {
    by: 'customer',
    call: (s) => ['/me/email', { email: s.customer.user.email, code: '271828' }],
    others: 422,
  },
  'GET /me': { by: 'customer', others: 200 },
  'PATCH /me': { by: 'customer', call: () => ['/me', { name: 'Noor Haddad' }], others: 200 },
  'GET /me/data.zip': { by: 'customer', others: 200 },
  'GET /me/deletion': { by: 'customer', others: 200 },
  'GET /me/sessions': { by: 'customer', others: 200 },
};
