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

const teamNewsSchema = z.object({
  id: idField,
  kind: z
    .enum(['owner', 'check_contact', 'joined', 'left'])
    .describe('Dismissing check_contact says that the shop’s name and phone are right'),
  name: z.string().nullable().describe('Who joined or left, if they have a name'),
  at: instantField,
});
export type TeamNews = z.infer<typeof teamNewsSchema>;

export const teamSchema = z.object({
  members: z.array(memberSchema).describe('The owner, then the longest serving'),
  invites: z.array(inviteSchema).describe('Empty for all but the owner'),
  news: z.array(teamNewsSchema).describe('What the owner has yet to dismiss; empty for others'),
  version: z.int().describe('Rises when a role, the news or a saved reply changes'),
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
