import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { SetupStep } from '@/lib/shop/setupSteps';

export function SetupStepRow({ step: { name, done, section } }: { step: SetupStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(`ownShop.setup.${name}.${done ? 'done' : 'open'}`);

  if (done || !section) {
    return (
      <View className="min-h-9 flex-row items-center gap-2.5">
        <Icon
          name={done ? 'checkmark-circle' : 'time-outline'}
          size={22}
          color={done ? 'emerald-text' : 'amber-text'}
        />
        <Text variant="note" color="muted" className="flex-1">
          {label}
        </Text>
      </View>
    );
  }
  return (
    <Tappable
      aria-label={label}
      className="min-h-[44px] flex-row items-center gap-2.5"
      onPress={() =>
        section === 'prices'
          ? navigation.navigate('PriceList')
          : navigation.navigate('ShopEdit', { section })
      }
    >
      <Icon name="ellipse-outline" size={22} color="link" />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Tappable>
  );
}
