import { device, only, type RouteCases } from './case';

export const removalCases: RouteCases = {
  'DELETE /shops/:id/staff/:userId': only('staff', (s) => [
    `/shops/${s.shopId}/staff/${s.leaver.user.id}`,
  ]),
  'POST /shops/:id/owner': only('staff', (s) => [
    `/shops/${s.shopId}/owner`,
    { userId: s.heir.user.id },
  ]),
  'DELETE /devices/:id': { by: 'customer', call: device(), others: 204 },
  'DELETE /me/sessions/:id': only('customer', (s) => [`/me/sessions/${s.sessionId}`]),
  'DELETE /me/sessions': { by: 'customer', others: 204 },
  'POST /auth/sign-out': { by: 'customer', others: 204 },
  'POST /me/deletion': { by: 'decliner', others: 202 },
};
