import { createHmac } from 'node:crypto';
import type { Problem } from '@mendlane/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import { found, refuseUntil } from '../http/refusal';
import type { Db, Trx } from './database';
import { prepare, type Placeholders } from './prepare';

/** So many uses in a window, which opens at the first of them. */
export interface Quota {
  /** What is counted and for whom, like `['uploads', userId]`. Only its keyed hash is stored. */
  of: string[];
  /** The e-mail address in `of`, by which erasure finds the count. */
  address?: string;
  allowed: number;
  seconds: number;
  cause: Problem;
}

// Skipping rows in use keeps a delete of many from deadlocking with a count.
const idleKeys = (db: Db) => db.selectFrom('rateCounts').select('key').forUpdate().skipLocked();

interface Use {
  key: Buffer;
  addressHash: Buffer | null;
  now: Date;
  windowEnd: Date;
}

const countUse = prepare((db, { key, addressHash, now, windowEnd }: Placeholders<Use>) => {
  const open = sql`rate_counts.ends_at > ${now}`;
  return db
    .insertInto('rateCounts')
    .values({ key, uses: 1, endsAt: windowEnd, addressHash })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        uses: sql`case when ${open} then rate_counts.uses + 1 else 1 end`,
        endsAt: sql`case when ${open} then rate_counts.ends_at else excluded.ends_at end`,
      }),
    )
    .returning(['uses', 'endsAt']);
});

/**
 * Counts in a transaction, so a refused request uses up nothing. A count stays locked until the
 * commit: give quotas in the same order everywhere.
 */
export class RateCounter {
  constructor(
    private readonly trx: Trx,
    private readonly secret: string,
    private readonly now: Date,
  ) {}

  /** Counts one use. Past the quota, returns when its window ends. */
  async count(quota: Omit<Quota, 'cause'>): Promise<Date | null> {
    const { trx, now } = this;
    const use = {
      key: this.keyOf(quota),
      addressHash: quota.address ? this.keyOf({ of: [quota.address] }) : null,
      now,
      windowEnd: addSeconds(now, quota.seconds),
    };
    const { uses, endsAt } = found(await countUse(trx, use));
    return uses > quota.allowed ? endsAt : null;
  }

  /** Counts one use of each, or refuses with the longest wait among those that are used up. */
  async spend(quotas: Quota[]): Promise<void> {
    let longest: { until: Date; cause: Problem } | undefined;
    for (const quota of quotas) {
      const until = await this.count(quota);
      if (until && until > (longest?.until ?? this.now)) longest = { until, cause: quota.cause };
    }
    if (longest) throw refuseUntil(longest.until, this.now, longest.cause);
  }

  /** Takes back a use that this transaction counted. */
  async refund(quotas: Quota[]): Promise<void> {
    await this.trx
      .updateTable('rateCounts')
      .set((eb) => ({ uses: eb('uses', '-', 1) }))
      .where('key', 'in', quotas.map(this.keyOf))
      .execute();
  }

  async reset(quotas: Quota[]): Promise<void> {
    const keys = idleKeys(this.trx).where('key', 'in', quotas.map(this.keyOf));
    await this.trx.deleteFrom('rateCounts').where('key', 'in', keys).execute();
  }

  async forget(address: string): Promise<void> {
    const keys = idleKeys(this.trx).where('addressHash', '=', this.keyOf({ of: [address] }));
    await this.trx.deleteFrom('rateCounts').where('key', 'in', keys).execute();
  }

  private readonly keyOf = ({ of }: Pick<Quota, 'of'>): Buffer =>
    createHmac('sha256', this.secret).update(JSON.stringify(of)).digest();
}

export async function sweepRateCounts(db: Db, now: Date): Promise<void> {
  const stale = idleKeys(db).where('endsAt', '<=', now);
  await db.deleteFrom('rateCounts').where('key', 'in', stale).execute();
}
