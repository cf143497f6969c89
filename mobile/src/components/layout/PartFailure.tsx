import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/useConnection';
import type { LazyPart } from '@/lib/lazyPart';
import { getUpdate } from '@/platform/appUpdate';

/** A part that keeps failing while the server answers is most likely one of an earlier release. */
export function PartFailure<Code>({ part }: { part: LazyPart<Code> }) {
  const { t } = useTranslation();
  const { failures } = useStore(part.store);
  const outdated = !useIsOffline() && failures > 1;
  return (
    <Notice
      role="alert"
      tone="grey"
      icon="cloud-offline-outline"
      title={t('download.failed')}
      text={t(outdated ? 'download.outdated' : 'download.checkConnection')}
    >
      {outdated && (
        <Button label={t('appUpdate.from.reload')} icon="refresh" onPress={() => getUpdate()} />
      )}
      <Button look="secondary" label={t('common.tryAgain')} onPress={part.load} />
    </Notice>
  );
}
