import type { Generated } from 'kysely';

export interface InviteTables {
  /** An open offer of a place at a shop. Accepting, declining or revoking deletes it. */
  invites: {
    id: Generated<string>;
    shopId: string;
    email: string;
    sentBy: string;
    sentAt: Date;
    expiresAt: Date;
  };
}
