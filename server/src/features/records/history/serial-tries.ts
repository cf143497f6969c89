import { LIMITS } from '@mendlane/domain';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { RateCounter, type Quota } from '../../../db/rate-counter';
import { transact } from '../../../db/transact';
import type { Services } from '../../../services';

interface Try {
  shareId: string;
  network: string;
  missed: boolean;
}

/** Only misses count. Once they are used up a right serial is refused too, or guessing would go on. */
export function spendSerialTry(services: Services, { shareId, network, missed }: Try) {
  const cause = 'serial_check_limit';
  const quotas: Quota[] = [
    { of: ['serial', shareId], allowed: LIMITS.serialTriesPerLink, seconds: secondsInDay, cause },
    {
      of: ['serial', shareId, network],
      allowed: LIMITS.serialTries,
      seconds: secondsInHour,
      cause,
    },
  ];
  return transact(services, async (trx) => {
    const counter = new RateCounter(trx, services.settings.AUTH_SECRET, services.clock());
    await counter.spend(quotas);
    if (!missed) await counter.refund(quotas);
  });
}
