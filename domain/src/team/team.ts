import * as z from 'zod';
import { SHOP_ROLES } from '../account/user';
import { emailField, idField, instantField } from '../api/fields';
import { pageOf } from '../api/paging';

const memberSchema = z.object({
  id: idField,
  name: z.string(),
  email: z.string(),
  role: z.enum(SHOP_ROLES),
  joinedAt: instantField,
});
export type Member = z.infer<typeof memberSchema>;

export const newInviteSchema = z.object({ email: emailField });

/** An invite as its shop sees it, which says nothing of any account at that address. */
export const inviteSchema = z.object({
  id: idField,
  shopId: idField,
  email: z.string(),
  sentAt: instantField,
  expiresAt: instantField,
});
export type Invite = z.infer<typeof inviteSchema>;

export const teamSchema = z.object({
  members: z.array(memberSchema).describe('The owner, then the longest serving'),
  invites: z.array(inviteSchema).describe('Empty for all but the owner'),
});
export type Team = z.infer<typeof teamSchema>;

const receivedInviteSchema = inviteSchema.extend({
  shopName: z.string(),
  addressText: z.string(),
  byName: z.string(),
  obstacle: z
    .enum(['invite_expired', 'already_has_shop', 'role_fixed'])
    .nullable()
    .describe('The refusal that accepting would meet'),
});
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;

export const receivedInvitesSchema = pageOf(receivedInviteSchema);

export const handOverSchema = z.object({ userId: idField });
