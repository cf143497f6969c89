import { Readable } from 'node:stream';
import { LIMITS, problem } from '@mendlane/domain';
import { makeZip } from 'client-zip';
import { secondsInHour } from 'date-fns/constants';
import { RateCounter, type Quota } from '../../../db/rate-counter';
import { transact } from '../../../db/transact';
import type { Services } from '../../../services';
import { personalFiles } from './files';

const downloads = (userId: string): Quota => ({
  of: ['data-downloads', userId],
  allowed: LIMITS.dataDownloadsPerHour,
  seconds: secondsInHour,
  cause: problem('download_limit', { limit: LIMITS.dataDownloadsPerHour }),
});

/** Each file is read only once the one before has been taken, and no connection is held between. */
export async function streamArchive(services: Services, userId: string): Promise<Readable> {
  const { db, settings, clock } = services;
  await transact(services, (trx) =>
    new RateCounter(trx, settings.AUTH_SECRET, clock()).spend([downloads(userId)]),
  );

  // client-zip answers a cancel by throwing into its source, and leaves that rejection unhandled.
  const chunks = makeZip(personalFiles(db, userId)).values({ preventCancel: true });
  return Readable.from(chunks, { objectMode: false });
}
