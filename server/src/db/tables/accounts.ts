import type { Role } from '@mendlane/domain';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    /** The channel and address that the person signs in with, like `email:ada@example.com`. */
    authId: string;
    role: Role | null;
    name: Generated<string>;
    phone: string | null;
    email: string;
    pushToken: string | null;
    notifyEnabled: Generated<boolean>;
    createdAt: Date;
  };
  sessions: {
    tokenHash: Buffer;
    userId: string;
    createdAt: Date;
    lastUsedAt: Date;
  };
  /** One row for an address, so its count of failures outlives each code. */
  signInCodes: {
    email: string;
    requestId: string;
    requestedAt: Date;
    /** Null until the code is made, which happens as its e-mail is sent. */
    codeHash: Buffer | null;
    /** Wrong guesses at this code. */
    tries: number;
    /** Recent wrong guesses at any of the address's codes, oldest first. */
    failedAt: Generated<Date[]>;
  };
  deletionRequests: {
    id: Generated<string>;
    userId: string;
    requestedAt: Date;
    state: Generated<'pending' | 'done'>;
  };
}
