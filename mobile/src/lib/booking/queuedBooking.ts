import { t } from 'i18next';
import { describeFailure } from '@/lib/problems';

/** Where a booking in the outbox stands. `reason` is why the server refused it, if it did. */
export function describeQueued(reason: Error | null, offline: boolean) {
  if (reason) {
    const { icon, text } = describeFailure(reason);
    return { tone: 'rose', label: t('queued.refused'), icon, text } as const;
  }
  return {
    tone: 'grey',
    label: t('queued.pending'),
    icon: offline ? 'cloud-offline-outline' : 'paper-plane-outline',
    text: t(offline ? 'queued.waiting' : 'queued.sending'),
  } as const;
}
