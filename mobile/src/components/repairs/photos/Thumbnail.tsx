import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePhoto, useUploadProgress } from '@/hooks/repairs/usePhoto';
import { Image } from '@/platform/Image';

interface Props {
  path: string;
  size: number;
  subject?: 'photos' | 'logo';
  number: number;
  total: number;
  onOpen: () => void;
}

function UploadProgress({ path }: { path: string }) {
  const { t } = useTranslation();
  const share = useUploadProgress(path);
  if (share === undefined) return null;
  const percent = Math.round(share * 100);
  return (
    <View className="justify-end bg-scrim p-2" style={styles.overlay}>
      <View
        accessible
        role="progressbar"
        aria-label={t('photos.sending')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 overflow-hidden rounded-full bg-faint"
      >
        <View className="h-full min-w-1.5 rounded-full bg-white" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

export function Thumbnail({ path, size, subject = 'photos', number, total, onOpen }: Props) {
  const { t } = useTranslation();
  const { uri, failed, onError, retry } = usePhoto(path, 'thumbnail');
  return (
    <View
      className="overflow-hidden rounded-tile border border-hairline bg-well"
      style={{ width: size, height: size }}
    >
      <Tappable
        aria-label={
          failed ? t('photos.reload', { number }) : t(`${subject}.name`, { number, total })
        }
        aria-busy={!uri && !failed}
        onPress={failed ? retry : onOpen}
        className="flex-1 items-center justify-center gap-0.5"
      >
        {uri ? (
          <Image
            accessibilityLabel=""
            source={{ uri }}
            recyclingKey={path}
            cachePolicy="none"
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon
            name={failed ? 'refresh' : 'image-outline'}
            size={22}
            color={failed ? 'muted' : 'faint'}
          />
        )}
        {failed && (
          <Text variant="caption" weight="semibold">
            {t('photos.retry')}
          </Text>
        )}
      </Tappable>
      <UploadProgress path={path} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
