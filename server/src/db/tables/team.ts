import type { SavedReply, TeamNews } from '@mendlane/domain';
import type { Generated } from 'kysely';

export interface TeamTables {
  /** An open offer of a place at a shop. Accepting, declining or revoking deletes it. */
  invites: {
    id: Generated<string>;
    shopId: string;
    email: string;
    /** The account that had this address and has changed it since. The shop is never shown it. */
    keptBy: string | null;
    sentBy: string;
    sentAt: Date;
    expiresAt: Date;
  };
  /** Who has owned a shop before, and so may have left their own details on it. */
  formerOwners: { userId: string; shopId: string };
  savedReplies: SavedReply & { shopId: string; position: Generated<string> };
  /** None until the team first changes. */
  teamVersions: { shopId: string; version: number };
  /** What the shop's owner has yet to dismiss. */
  teamNews: {
    id: Generated<string>;
    shopId: string;
    kind: TeamNews['kind'];
    memberId: string | null;
    at: Date;
  };
}
