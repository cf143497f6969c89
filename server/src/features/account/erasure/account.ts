import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { RateCounter } from '../../../db/rate-counter';
import { forgetJobs } from '../../../jobs/queue';
import type { Services } from '../../../services';
import { isInviteFor } from '../../team/queries';

/** All of a person that lies outside repairs. Their row stays, empty, for records to refer to. */
export async function eraseAccount(
  { clock, settings }: Services,
  trx: Trx,
  { userId, email }: { userId: string; email: string },
): Promise<void> {
  // Their links and the repairs that they added go with the devices.
  await trx.deleteFrom('devices').where('ownerId', '=', userId).execute();
  await trx.deleteFrom('earlierSerials').where('ownerId', '=', userId).execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  await trx.deleteFrom('emailChanges').where('userId', '=', userId).execute();
  await trx.deleteFrom('formerOwners').where('userId', '=', userId).execute();
  await trx.deleteFrom('recordIndex').where('partyId', '=', userId).execute();
  await trx
    .deleteFrom('photos')
    .where('uploaderId', '=', userId)
    .where('repairId', 'is', null)
    .execute();

  const invites = await trx
    .deleteFrom('invites')
    .where(sql<boolean>`${isInviteFor({ id: userId, email })} or sent_by = ${userId}`)
    .returning('id')
    .execute();
  const codes = await trx
    .deleteFrom('signInCodes')
    .where((eb) => eb('email', '=', email).or('forUserId', '=', userId))
    .returning('requestId as id')
    .execute();
  await forgetJobs(trx, [userId, ...[...invites, ...codes].map(({ id }) => id)]);
  await new RateCounter(trx, settings.AUTH_SECRET, clock()).forget(email);

  // Unique, and no address, so that nobody can ask for a code to it.
  const nobody = `erased:${userId}`;
  await trx
    .updateTable('users')
    .set({ authId: nobody, email: nobody, name: '', phone: null, suspensionReason: null })
    .set({ earlierNames: [], earlierPhones: [], locale: null })
    .where('id', '=', userId)
    .execute();
}
