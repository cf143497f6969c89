import { randomUUID } from 'node:crypto';
import { only, type RouteCases } from './case';

export const teamCases: RouteCases = {
  'GET /shops/:id/team': only('staff', (s) => [`/shops/${s.shopId}/team`]),
  'POST /shops/:id/invites': only('staff', (s) => [
    `/shops/${s.shopId}/invites`,
    { email: `${randomUUID()}@example.com` },
  ]),
  'DELETE /shops/:id/news/:newsId': only('staff', (s) => [
    `/shops/${s.shopId}/news/${randomUUID()}`,
  ]),
  'GET /me/invites': { by: 'joiner', others: 200 },
  'POST /invites/:id/resend': only('staff', (s) => [`/invites/${s.invites.spare}/resend`]),
  'DELETE /invites/:id': only('staff', (s) => [`/invites/${s.invites.spare}`]),
  'POST /invites/:id/accept': only('joiner', (s) => [`/invites/${s.invites.joiner}/accept`]),
  'POST /invites/:id/decline': only('decliner', (s) => [`/invites/${s.invites.decliner}/decline`]),
};
