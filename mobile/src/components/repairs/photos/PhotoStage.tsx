import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePhoto } from '@/hooks/repairs/usePhoto';
import type { useZoom } from '@/hooks/repairs/useZoom';
import { Image } from '@/platform/Image';
import { ZoomArea } from '@/platform/gestures';
import { MovingView } from '@/platform/motion';
import { usePalette } from '@/theme/usePalette';

interface Props {
  path: string;
  label: string;
  zoom: ReturnType<typeof useZoom>;
}

/** The thumbnail stands in until the full photo arrives, which offline it may not. */
export function PhotoStage({ path, label, zoom }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const full = usePhoto(path, 'full');
  const thumbnail = usePhoto(path, 'thumbnail');
  const { uri, onError } = full.uri ? full : thumbnail;

  return (
    <View className="flex-1 overflow-hidden">
      <ZoomArea
        gestures={zoom.gestures}
        className="flex-1 items-center justify-center"
        onLayout={({ nativeEvent }) => zoom.setStage(nativeEvent.layout)}
      >
        <MovingView {...zoom.viewProps} style={StyleSheet.absoluteFill}>
          {uri ? (
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              draggable={false}
              onLoad={({ source }) => zoom.setPhoto(source)}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </MovingView>
        {!full.uri && !full.failed && (
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.white} />
        )}
      </ZoomArea>
      {full.failed && (
        <View className="w-full max-w-[420px] self-center px-4 pt-3">
          <Notice
            role="alert"
            tone="grey"
            icon="cloud-offline-outline"
            text={t(uri ? 'photos.viewer.previewOnly' : 'photos.failed')}
          >
            <Button look="secondary" label={t('common.tryAgain')} onPress={full.retry} />
          </Notice>
        </View>
      )}
    </View>
  );
}
