import { MARK_COLORS } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect, Svg } from '@/platform/shapes';
import { PALETTES } from '@/theme/palette';
import { Plaster } from './Plaster';
import { Text } from './Text';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-[10px]">
      <Svg aria-hidden width={32} height={32} viewBox="-50 -50 100 100">
        <Rect x={-50} y={-50} width={100} height={100} rx={28} fill={PALETTES.light.brand} />
        <Plaster transform="rotate(-45)" {...MARK_COLORS} />
      </Svg>
      <Text variant="heading" headingLevel={1} growth="none">
        {t('common.appName')}
      </Text>
    </View>
  );
}
