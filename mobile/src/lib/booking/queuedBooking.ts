import { t } from 'i18next';
import { describeFailure, type ConnectionCause } from '@/lib/problems';

/** Where a booking in the outbox stands. `reason` is why the server refused it, if it did. */
export function describeQueued(reason: Error | null, whyBehind: ConnectionCause | null) {
  if (reason) {
    const { icon, text } = describeFailure(reason);
    return { tone: 'rose', label: t('queued.refused'), icon, text } as const;
  }
  const waits = whyBehind !== null && whyBehind !== 'updating';
  const waiting = whyBehind === 'offline' ? 'queued.waiting' : 'queued.waitingForServer';
  return {
    tone: 'grey',
    label: t('queued.pending'),
    icon: waits ? 'cloud-offline-outline' : 'paper-plane-outline',
    text: t(waits ? waiting : 'queued.sending'),
  } as const;
}
