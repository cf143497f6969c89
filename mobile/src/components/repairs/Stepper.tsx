import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { STAGES } from '@/lib/repairs/repairStages';

export function Stepper({ stage }: { stage: number }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('common.step', { step: stage, total: STAGES.length })}
      className="-mx-2 flex-row"
    >
      {STAGES.map((name, index) => {
        const step = index + 1;
        const ahead = step === stage ? 'border-2 border-white bg-hero-shade' : 'bg-hero-shade';
        return (
          <View key={name} className="flex-1 items-center gap-1.5">
            <View className="flex-row items-center gap-1.5 self-stretch">
              <View className={`h-0.5 flex-1 ${step > 1 ? 'bg-hero-light' : ''}`} />
              <View
                className={`min-h-7 min-w-7 items-center justify-center rounded-full ${step < stage ? 'bg-white' : ahead}`}
              >
                {step < stage ? (
                  <Icon name="checkmark" size={16} color="brand" />
                ) : (
                  <Text variant="caption" weight="bold" color="white" growth="slight">
                    {step}
                  </Text>
                )}
              </View>
              <View className={`h-0.5 flex-1 ${step < STAGES.length ? 'bg-hero-light' : ''}`} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color="white"
              growth="slight"
              className="text-center"
            >
              {t(`repair.stages.${name}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
