import type { DeviceKind } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { KIND_ICONS } from '@/theme/icons';

export function RepairedKinds({ kinds }: { kinds: DeviceKind[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Grid columns={kinds.length === 5 ? 5 : 4}>
        {kinds.map((kind) => (
          <View key={kind} className="-mx-1 items-center gap-1.5">
            <IconTile icon={KIND_ICONS[kind]} />
            <Text variant="caption">{t(`kinds.many.${kind}`)}</Text>
          </View>
        ))}
      </Grid>
    </Card>
  );
}
