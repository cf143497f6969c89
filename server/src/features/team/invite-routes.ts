import { inviteSchema, newInviteSchema, receivedInvitesSchema, userSchema } from '@mendlane/domain';
import { answers, idParams, noContent, operationsUnder } from '../../http/schemas';
import type { Routes } from '../../http/types';
import { createInvite, resendInvite, revokeInvite } from './invite';
import { acceptInvite, declineInvite, listReceived } from './join';

const operation = operationsUnder('Team');

export const inviteRoutes: Routes = (app, services) => {
  app.post(
    '/shops/:id/invites',
    operation('Invite an address to the team, as the owner', {
      params: idParams,
      body: newInviteSchema,
      response: answers({ 200: inviteSchema, 201: inviteSchema }),
    }),
    async ({ caller, params, body }, reply) => {
      const { invite, sent } = await createInvite(services, caller, params.id, body.email);
      return reply.code(sent ? 201 : 200).send(invite);
    },
  );

  app.post(
    '/invites/:id/resend',
    operation('Send an invite again, with a new expiry', {
      params: idParams,
      response: answers({ 200: inviteSchema }),
    }),
    ({ caller, params }) => resendInvite(services, caller, params.id),
  );

  app.delete(
    '/invites/:id',
    operation('Revoke an invite', { params: idParams, response: noContent }),
    async ({ caller, params }, reply) => {
      await revokeInvite(services, caller, params.id);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/me/invites',
    operation('List the invites to your address, newest first', {
      response: answers({ 200: receivedInvitesSchema }),
    }),
    async ({ caller }) => ({ items: await listReceived(services, caller.id), next: null }),
  );

  app.post(
    '/invites/:id/accept',
    operation('Join the shop that invited you, as a technician', {
      params: idParams,
      response: answers({ 200: userSchema }),
    }),
    ({ caller, params }) => acceptInvite(services, caller.id, params.id),
  );

  app.post(
    '/invites/:id/decline',
    operation('Turn an invite down', { params: idParams, response: noContent }),
    async ({ caller, params }, reply) => {
      await declineInvite(services, caller.id, params.id);
      return reply.code(204).send(null);
    },
  );
};
