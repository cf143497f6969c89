import { randomUUID } from 'node:crypto';
import { SIGN_IN } from '@mendlane/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { refuseUntil } from '../../http/refusal';
import type { Services } from '../../services';
import { sendCodeJob } from './send-code';

/** Never looks at accounts, so neither its answer nor its timing tells who has one. */
export async function requestCode({ db, jobs, clock }: Services, email: string): Promise<void> {
  const now = clock();
  const request = { requestId: randomUUID(), requestedAt: now, codeHash: null, tries: 0 };

  await db.transaction().execute(async (trx) => {
    const saved = await trx
      .insertInto('signInCodes')
      .values({ email, ...request })
      .onConflict((conflict) =>
        conflict
          .column('email')
          .doUpdateSet(request)
          .where('signInCodes.requestedAt', '<=', addSeconds(now, -SIGN_IN.resendSeconds)),
      )
      .returning('requestId')
      .executeTakeFirst();

    if (!saved) {
      const { requestedAt } = await trx
        .selectFrom('signInCodes')
        .select('requestedAt')
        .where('email', '=', email)
        .executeTakeFirstOrThrow();
      const until = addSeconds(requestedAt, SIGN_IN.resendSeconds);
      throw refuseUntil(until, now, 'A code is already on its way.');
    }
    await jobs.add(trx, sendCodeJob, saved);
  });
  jobs.wake(sendCodeJob);
}
