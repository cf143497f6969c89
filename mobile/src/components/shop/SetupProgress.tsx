import type { Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import { usePrices } from '@/hooks/shop/usePrices';
import { useStoredFlag } from '@/hooks/useStoredSetting';
import { setupStepsOf } from '@/lib/shop/setupSteps';
import { SetupStepRow } from './SetupStepRow';

export function SetupProgress({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  // Done until the list is known to be empty, so that a finished shop never sees the card flash.
  const steps = setupStepsOf(shop, usePrices(shop).data?.items.length !== 0);
  const [hidden, setHidden, loaded] = useStoredFlag('setup-hidden');
  const progress = { filled: steps.filter(({ done }) => done).length, total: steps.length };
  if (hidden || !loaded || progress.filled === progress.total) return null;

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="rowTitle" headingLevel={2}>
          {t('ownShop.setup.title')}
        </Text>
        <Text variant="label" color="link">
          {t('ownShop.setup.progress', progress)}
        </Text>
      </View>
      <ProgressSegments {...progress} />
      <View className="-mb-2">
        {steps.map((step) => (
          <SetupStepRow key={step.name} step={step} />
        ))}
        {shop.approved && (
          <Button look="plain" label={t('ownShop.setup.hide')} onPress={() => setHidden(true)} />
        )}
      </View>
    </Card>
  );
}
