import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePhotoPicker } from '@/hooks/repairs/usePhotoPicker';
import { toastFailure } from '@/lib/toast';
import { usePalette } from '@/theme/usePalette';
import { SourceSheet } from './SourceSheet';

export function AttachButton({
  repairId,
  full,
  onPicked,
}: {
  repairId: string;
  full: boolean;
  onPicked: (path: string) => void;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { denied, preparing, start, sourceSheet } = usePhotoPicker({
    place: { form: 'message', id: repairId },
    room: 1,
    onPicked: (paths) => paths.forEach((path) => onPicked(path)),
    onProblem: toastFailure,
  });

  if (denied) {
    return (
      <Tappable
        role="link"
        aria-label={t('photos.settings')}
        onPress={() => void Linking.openSettings()}
        className="min-h-[44px] min-w-[44px] items-center justify-center"
      >
        <Icon name="settings-outline" color="link" />
        <Text variant="caption" weight="bold" color="link">
          {t('photos.title')}
        </Text>
      </Tappable>
    );
  }
  return (
    <View className="h-[44px] w-[44px] items-center justify-center">
      {preparing ? (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.link} />
      ) : (
        <IconButton icon="camera-outline" label={t('photos.add')} disabled={full} onPress={start} />
      )}
      {sourceSheet && <SourceSheet {...sourceSheet} />}
    </View>
  );
}
