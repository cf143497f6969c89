import type { Role, Session, User } from '@mendlane/domain';
import type { Generated } from 'kysely';

/** All that a person has been known by. */
export interface Identifiers {
  email: string;
  /** Missing from an erasure that 0.1.0 began. */
  earlierEmails?: string[];
  names: string[];
  phones: string[];
  serials: string[];
}

export interface AccountTables {
  users: {
    id: Generated<string>;
    /** The channel and address that the person signs in with, like `email:ada@example.com`. */
    authId: string;
    role: Role | null;
    name: Generated<string>;
    phone: string | null;
    /** Kept by a trigger, newest first, for erasure to look for. */
    earlierNames: Generated<string[]>;
    earlierPhones: Generated<string[]>;
    email: string;
    /** A BCP 47 tag, which decides the language of their mail. */
    locale: string | null;
    pushToken: string | null;
    notifyEnabled: Generated<boolean>;
    notifyLevel: Generated<NonNullable<User['notifyLevel']>>;
    /** Set by the admin. While there is one, the person cannot book. */
    suspensionReason: string | null;
    createdAt: Date;
  };
  sessions: {
    tokenHash: Buffer;
    id: Generated<string>;
    kind: Generated<Session['kind']>;
    deviceName: string | null;
    borrowed: Generated<boolean>;
    userId: string;
    createdAt: Date;
    lastUsedAt: Date;
  };
  /** Names nobody. Only the device that holds the token can learn the cause. */
  endedSessions: {
    tokenHash: Buffer;
    cause: 'elsewhere' | 'lapsed' | 'borrowed' | 'displaced' | 'deleted';
    endedAt: Date;
  };
  signInCodes: {
    /** Of the address and whoever asked for its code. */
    askerHash: Buffer;
    email: string;
    /** Set when the code moves this account to the address. It then signs nobody in. */
    forUserId: string | null;
    requestId: string;
    requestedAt: Date;
    /** Null until the code is made, which happens as its e-mail is sent. */
    codeHash: Buffer | null;
    /** The id that the client gave its request. */
    askedAs: string | null;
    usedAt: Date | null;
    /** Wrong guesses at this code. */
    tries: number;
  };
  emailChanges: {
    id: Generated<string>;
    userId: string;
    oldEmail: string;
    newEmail: string;
    changedAt: Date;
  };
  rateCounts: {
    key: Buffer;
    uses: number;
    endsAt: Date;
    addressHash: Buffer | null;
  };
  deletionRequests: {
    id: Generated<string>;
    userId: string;
    requestedAt: Date;
    state: Generated<'pending' | 'done'>;
    /** Postgres's `erasure_due_at` chooses between these two. */
    eraseFrom: Generated<Date>;
    eraseBy: Generated<Date>;
    /** Set only while the erasure is under way. */
    identifiers: Identifiers | null;
    /** The shops whose repairs it has changed, and whose feeds it has yet to restart. */
    staleShopIds: Generated<string[]>;
    /** The shop that closed because they left. */
    closedShopId: string | null;
    erasedAt: Date | null;
  };
}
