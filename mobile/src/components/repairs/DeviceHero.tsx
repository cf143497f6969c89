import { deviceName, type TypedDevice } from '@mendlane/domain';
import { View } from 'react-native';
import { Hero, HeroPill } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { useTextRoom } from '@/theme/useTextRoom';
import { Stepper } from './Stepper';

interface Props {
  device: Omit<TypedDevice, 'id'>;
  subtitle: string;
  status: string;
  stage: number;
}

export function DeviceHero({ device, subtitle, status, stage }: Props) {
  const room = useTextRoom(128);
  return (
    <Hero>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="heading" color="white" headingLevel={2} style={room}>
            {deviceName(device)}
          </Text>
          <HeroPill label={status} />
        </View>
        <Text variant="meta" color="frost">
          {subtitle}
        </Text>
      </View>
      <Stepper stage={stage} />
    </Hero>
  );
}
