import { DEVICE_KINDS, type DeviceKind } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/ui/Choice';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { KIND_ICONS } from '@/theme/icons';

interface Props {
  selected: readonly (DeviceKind | undefined)[];
  onPress: (kind: DeviceKind) => void;
  available?: readonly DeviceKind[];
  several?: boolean;
}

export function KindTiles({ selected, onPress, available = DEVICE_KINDS, several }: Props) {
  const { t } = useTranslation();
  const holdsUnknown = selected.some((kind) => kind && !DEVICE_KINDS.includes(kind));
  return (
    <>
      <Grid
        columns={4}
        role={several ? 'group' : 'radiogroup'}
        aria-label={t('booking.device.kind')}
      >
        {DEVICE_KINDS.map((kind) => {
          const color = selected.includes(kind) ? 'link' : 'ink';
          return (
            <Choice
              key={kind}
              role={several ? 'checkbox' : 'radio'}
              selected={selected.includes(kind)}
              disabled={!available.includes(kind)}
              onPress={() => onPress(kind)}
              className="items-center gap-1.5 py-3"
            >
              <Icon name={KIND_ICONS[kind]} size={24} color={color} />
              <Text variant="caption" weight="semibold" color={color}>
                {t(several ? `kinds.many.${kind}` : `deviceKinds.${kind}`)}
              </Text>
            </Choice>
          );
        })}
      </Grid>
      {holdsUnknown && <Text variant="meta">{t(several ? 'kinds.kept' : 'kinds.keptAlone')}</Text>}
    </>
  );
}
