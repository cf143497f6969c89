import { deviceName, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero, HeroPill } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { STATUS_LOOKS } from '@/lib/repairStages';
import { Stepper } from './Stepper';

export function RepairHero({ repair, subtitle }: { repair: Repair; subtitle: string }) {
  const { t } = useTranslation();
  return (
    <Hero>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-32">
          <Text variant="heading" color="white" headingLevel={2}>
            {deviceName(repair.device)}
          </Text>
          <Text variant="meta" color="frost">
            {subtitle}
          </Text>
        </View>
        <HeroPill label={t(`status.${repair.status}`)} />
      </View>
      <Stepper stage={STATUS_LOOKS[repair.status].stage} />
    </Hero>
  );
}
