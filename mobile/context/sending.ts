import type { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { connection } from '@/api/connection';
import { DEVICES_KEY } from '@/api/devices';
import { sendMessage } from '@/api/messages';
import { bookRepair } from '@/api/repairs';
import { toastFailure } from '@/lib/toast';
import type { AccountData } from '@/offline/accountData';
import { sleep } from '@/offline/backoff';
import type { SendingParts } from '@/offline/outbox/outbox';
import { hasNetwork } from '@/platform/network';

/** Each call is made once, since the outbox does the retrying. */
export const sendingWith = (photos: SendingParts['photos']): SendingParts => ({
  photos,
  book: bookRepair,
  send: (repairId, message, signal) =>
    sendMessage(repairId, message, { repeatable: false, signal }),
  clock: { now: () => Date.now(), sleep },
  // A call that got through outweighs what the device says of its network.
  hasNetwork: async () => (await hasNetwork()) || connection.getState() === 'online',
});

/** Passes on what the outbox does while its items' screens may be closed. */
export function followOutbox({ outbox, replica }: AccountData, queryClient: QueryClient): void {
  outbox.store.subscribe(({ items }, before) => {
    const current = new Map(items.map((item) => [item.id, item]));
    for (const { id, kind, payload, refusal } of before.items) {
      const item = current.get(id);
      if (!item && kind === 'booking')
        void queryClient.invalidateQueries({ queryKey: DEVICES_KEY });
      if (refusal || !item?.refusal) continue;

      const name =
        kind === 'booking'
          ? payload.shop.name
          : replica.store.getState().repairs.get(payload.repairId)?.reference;
      toastFailure(t(`unsent.refused.${kind}`, { name: name ?? t('unsent.closedRepair') }));
    }
  });
}
