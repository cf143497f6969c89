import { inviteSchema, receivedInvitesSchema, teamSchema, userSchema } from '@mendlane/domain';
import * as z from 'zod';
import { request, removeIfPresent } from './client';

export const fetchTeam = (shopId: string) => request(teamSchema, { url: `/shops/${shopId}/team` });

export const sendInvite = (shopId: string, email: string) =>
  request(inviteSchema, {
    method: 'POST',
    url: `/shops/${shopId}/invites`,
    data: { email },
    repeatable: true,
  });

export const resendInvite = (id: string) =>
  request(inviteSchema, { method: 'POST', url: `/invites/${id}/resend` });

/** A 404 is passed on: the invite may have gone because it was accepted. */
export const revokeInvite = (id: string) =>
  request(z.unknown(), { method: 'DELETE', url: `/invites/${id}` });

export const removeMember = (shopId: string, userId: string) =>
  removeIfPresent('DELETE', `/shops/${shopId}/staff/${userId}`);

export const handOver = (shopId: string, userId: string) =>
  request(teamSchema, { method: 'POST', url: `/shops/${shopId}/owner`, data: { userId } });

export const dismissNews = (shopId: string, id: string) =>
  request(z.unknown(), { method: 'DELETE', url: `/shops/${shopId}/news/${id}`, repeatable: true });

export const fetchReceivedInvites = async () =>
  (await request(receivedInvitesSchema, { url: '/me/invites' })).items;

export const acceptInvite = (id: string) =>
  request(userSchema, { method: 'POST', url: `/invites/${id}/accept` });

export const declineInvite = (id: string) => removeIfPresent('POST', `/invites/${id}/decline`);
