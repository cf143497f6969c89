import { inviteSchema, newInviteSchema, receivedInvitesSchema, userSchema } from '@mendlane/domain';
import * as z from 'zod';
import { answers, idParams } from '../../http/schemas';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { createInvite, resendInvite, revokeInvite } from './invite';
import { acceptInvite, declineInvite, listReceived } from './join';

const tags = ['Team'];
const byId = { tags, params: idParams };
const nothing = answers({ 204: z.null() });

export function inviteRoutes(app: App, services: Services): void {
  app.post(
    '/shops/:id/invites',
    {
      schema: {
        ...byId,
        summary: 'Invite an address to the team, as the owner',
        body: newInviteSchema,
        response: answers({ 200: inviteSchema, 201: inviteSchema }),
      },
    },
    async ({ caller, params, body }, reply) => {
      const { invite, sent } = await createInvite(services, caller, params.id, body.email);
      return reply.code(sent ? 201 : 200).send(invite);
    },
  );

  app.post(
    '/invites/:id/resend',
    {
      schema: {
        ...byId,
        summary: 'Send an invite again, with a new expiry',
        response: answers({ 200: inviteSchema }),
      },
    },
    ({ caller, params }) => resendInvite(services, caller, params.id),
  );

  app.delete(
    '/invites/:id',
    { schema: { ...byId, summary: 'Revoke an invite', response: nothing } },
    async ({ caller, params }, reply) => {
      await revokeInvite(services, caller, params.id);
      return reply.code(204).send(null);
    },
  );
}

export function receivedInviteRoutes(app: App, services: Services): void {
  app.get(
    '/me/invites',
    {
      schema: {
        summary: 'List the invites to your address, newest first',
        tags,
        response: answers({ 200: receivedInvitesSchema }),
      },
    },
    async ({ caller }) => ({ items: await listReceived(services, caller.id), next: null }),
  );

  app.post(
    '/invites/:id/accept',
    {
      schema: {
        ...byId,
        summary: 'Join the shop that invited you, as a technician',
        response: answers({ 200: userSchema }),
      },
    },
    ({ caller, params }) => acceptInvite(services, caller.id, params.id),
  );

  app.post(
    '/invites/:id/decline',
    { schema: { ...byId, summary: 'Turn an invite down', response: nothing } },
    async ({ caller, params }, reply) => {
      await declineInvite(services, caller.id, params.id);
      return reply.code(204).send(null);
    },
  );
}
