import { randomUUID } from 'node:crypto';
import { RateCounter } from '../../../db/rate-counter';
import { transact } from '../../../db/transact';
import { addJob } from '../../../jobs/queue';
import type { Services } from '../../../services';
import { hashAsker, type Asker } from './codes';
import { applicable, codesForAddress, codesForClient, resendPause } from './quotas';
import { codeQueue } from './send-code';

/** Never looks at accounts, so neither its answer nor its timing tells who has one. */
export async function requestCode(services: Services, asker: Asker): Promise<void> {
  const { clock, settings } = services;
  const now = clock();
  const request = { requestId: randomUUID(), requestedAt: now, codeHash: null, tries: 0 };

  await transact(services, async (trx) => {
    const counter = new RateCounter(trx, settings.AUTH_SECRET, now);
    const forAddress = await applicable(counter, codesForAddress(asker));
    await counter.spend([resendPause(asker), ...forAddress, codesForClient(asker)]);
    await trx
      .insertInto('signInCodes')
      .values({ askerHash: hashAsker(settings.AUTH_SECRET, asker), email: asker.email, ...request })
      .onConflict((conflict) => conflict.column('askerHash').doUpdateSet(request))
      .execute();
    await addJob(trx, codeQueue, { requestId: request.requestId }, now);
  });
}
