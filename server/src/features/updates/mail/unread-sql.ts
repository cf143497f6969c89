import { TOLD_WITH_MOVE } from '@mendlane/domain';
import { sql } from 'kysely';

/** Of a row of `messages`, for a `side` of its repair. */
export const isUnreadMessage = sql<boolean>`
  messages.position > side.seen_messages and messages.sender_role <> side.role
    and messages.kind <> ${sql.lit(TOLD_WITH_MOVE)}`;
