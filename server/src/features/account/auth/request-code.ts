import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { RateCounter } from '../../../db/rate-counter';
import { transact } from '../../../db/transact';
import { addJob } from '../../../jobs/queue';
import type { Services } from '../../../services';
import { codeCutoff, hashAsker, type Asker } from './codes';
import { quotasThatApply, codesForAddress, codesForClient, resendPause } from './quotas';
import { codeQueue } from './send-code';

/** Never looks at accounts, so neither its answer nor its timing tells who has one. */
export async function requestCode(
  services: Services,
  asker: Asker,
  language?: string,
): Promise<void> {
  const { clock, settings } = services;
  const now = clock();
  const request = {
    requestId: randomUUID(),
    requestedAt: now,
    codeHash: null,
    tries: 0,
    askedAs: asker.id ?? null,
    usedAt: null,
    forUserId: asker.forUserId ?? null,
  };
  const isRepeat = sql`sign_in_codes.asked_as = excluded.asked_as
    and sign_in_codes.requested_at > ${codeCutoff(now)}`;

  await transact(services, async (trx) => {
    const stored = await trx
      .insertInto('signInCodes')
      .values({ askerHash: hashAsker(settings.AUTH_SECRET, asker), email: asker.email, ...request })
      .onConflict((conflict) =>
        conflict
          .column('askerHash')
          .doUpdateSet(request)
          .where(sql<boolean>`(${isRepeat}) is not true`),
      )
      .returning('requestId')
      .executeTakeFirst();
    if (!stored) return;

    const counter = new RateCounter(trx, settings.AUTH_SECRET, now);
    const forAddress = await quotasThatApply(counter, codesForAddress(asker));
    await counter.spend([resendPause(asker), ...forAddress, codesForClient(asker)]);
    await addJob(trx, codeQueue, { requestId: request.requestId, language }, now);
  });
}
