import { deviceName, dotted, type Repair } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero, HeroPill } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { describeReadyBy } from '@/lib/repairs/readyBy';
import { STATUS_LOOKS } from '@/lib/repairs/repairStages';
import { Stepper } from './Stepper';

interface Props {
  repair: Repair;
  /** The other side. */
  other: { name: string; phone: string | null };
  now: Date;
}

/** The hero as one low row across two columns. It is also their title. */
export function RepairBand({ repair, other, now }: Props) {
  const { t } = useTranslation();
  const facts = [other.name, other.phone && formatPhone(other.phone), repair.reference];
  return (
    <Hero>
      <View className="flex-row items-center gap-5">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            <Text variant="heading" color="white" headingLevel={1} numberOfLines={2}>
              {deviceName(repair.device)}
            </Text>
            <View>
              <HeroPill label={t(`status.${repair.status}`)} />
            </View>
          </View>
          <Text variant="meta" color="frost" numberOfLines={3}>
            {dotted(...facts, describeReadyBy(repair, now))}
          </Text>
        </View>
        <View className="w-[300px]">
          <Stepper stage={STATUS_LOOKS[repair.status].stage} />
        </View>
      </View>
    </Hero>
  );
}
