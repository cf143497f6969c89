import type { Booking } from '@mendlane/domain';
import type { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { connection } from '@/api/connection';
import { DEVICES_KEY } from '@/api/devices';
import { sendMessage } from '@/api/messages';
import { bookRepair } from '@/api/repairs';
import { lateEditMessages } from '@/lib/booking/lateEdit';
import { toastFailure, toastSuccess } from '@/lib/toast';
import type { AccountData } from '@/offline/accountData';
import { sleep } from '@/offline/backoff';
import type { SendingParts } from '@/offline/outbox/outbox';
import { hasNetwork } from '@/platform/network';

/** Each call is made once, since the outbox does the retrying. */
export const sendingWith = (photos: SendingParts['photos']): SendingParts => ({
  photos,
  // However long it has waited, a booking puts back no saved device's old details.
  book: (booking, signal) => bookRepair({ saveDevice: 'if_new', ...booking }, signal),
  // One that 0.1.0 queued does not say when it was written, so it is taken to answer nothing.
  send: (repairId, message, signal) =>
    sendMessage(
      repairId,
      { ...message, writtenAfter: message.writtenAfter ?? 0 },
      { repeatable: false, signal },
    ),
  clock: { now: () => Date.now(), sleep },
  // A call that got through outweighs what the device says of its network.
  hasNetwork: async () => (await hasNetwork()) || connection.getState() === 'online',
});

/** Passes on what the outbox does while its items' screens may be closed. */
export function followOutbox({ outbox, replica }: AccountData, queryClient: QueryClient): void {
  function passOnLateEdit(booking: Booking) {
    const repair = replica.store.getState().repairs.get(booking.id);
    const messages = repair ? lateEditMessages(booking, repair) : [];
    if (messages.length === 0) return;
    Promise.all(
      messages.map((message) =>
        outbox.add({ kind: 'message', payload: { repairId: booking.id, message } }),
      ),
    ).then(
      () => toastSuccess(t('queued.late.told')),
      () => toastFailure(t('queued.tooLate')),
    );
  }

  outbox.store.subscribe(({ items }, before) => {
    const current = new Map(items.map((item) => [item.id, item]));
    for (const { id, kind, payload, refusal } of before.items) {
      const item = current.get(id);
      if (!item && kind === 'booking') {
        void queryClient.invalidateQueries({ queryKey: DEVICES_KEY });
        if (payload.edited) passOnLateEdit(payload.booking);
      }
      if (refusal || !item?.refusal) continue;

      const name =
        kind === 'booking'
          ? payload.shop.name
          : replica.store.getState().repairs.get(payload.repairId)?.reference;
      toastFailure(name ? t(`unsent.refused.${kind}`, { name }) : t('unsent.refused.closedRepair'));
    }
  });
}
