import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsPartOutdated } from '@/hooks/useIsPartOutdated';
import type { LazyPart } from '@/lib/lazyPart';
import { getUpdate } from '@/platform/appUpdate';

export function PartFailure<Code>({ part }: { part: LazyPart<Code> }) {
  const { t } = useTranslation();
  const outdated = useIsPartOutdated(part);
  return (
    <View role="alert">
      <EmptyState
        tone="amber"
        icon="cloud-offline-outline"
        title={t('download.failed')}
        text={t(outdated ? 'download.outdated' : 'download.checkConnection')}
      >
        {outdated && (
          <Button label={t('appUpdate.from.reload')} icon="refresh" onPress={() => getUpdate()} />
        )}
        <Button look="secondary" label={t('common.tryAgain')} onPress={part.load} />
      </EmptyState>
    </View>
  );
}
