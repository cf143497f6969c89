import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useZoom } from '@/hooks/repairs/useZoom';
import { useKeyboardShortcuts } from '@/platform/useKeyboardShortcuts';
import { PhotoStage } from './PhotoStage';

interface Props {
  paths: readonly string[];
  path: string;
  onShow: (path: string) => void;
  onClose: () => void;
}

function PhotoViewer({ paths, path, onShow, onClose }: Props) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const index = paths.indexOf(path);
  const name = t('photos.name', { number: index + 1, total: paths.length });

  const show = (step: 1 | -1) => onShow(paths.at((index + step) % paths.length) ?? path);
  const zoom = useZoom(show);
  const turn = (step: 1 | -1) => () => {
    zoom.reset();
    show(step);
  };
  const zoomIn = () => zoom.step(1);
  const zoomOut = () => zoom.step(-1);
  const control = (name: 'previous' | 'next' | 'zoomIn' | 'zoomOut') =>
    ({ look: 'night', label: t(`photos.viewer.${name}`) }) as const;
  useKeyboardShortcuts({
    ArrowLeft: turn(-1),
    ArrowRight: turn(1),
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
  });

  return (
    <Overlay label={t('photos.viewer.title')} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1 bg-night"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        onAccessibilityEscape={onClose}
      >
        <View className="flex-row items-center justify-between gap-3 px-4 py-2.5">
          <Text variant="rowTitle" color="white" aria-live="polite" className="shrink">
            {name}
          </Text>
          <IconButton look="night" icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <PhotoStage path={path} label={name} zoom={zoom} />
        <View className="flex-row items-center justify-center gap-5 p-4">
          {paths.length > 1 && (
            <IconButton {...control('previous')} icon="chevron-back" onPress={turn(-1)} />
          )}
          <View className="flex-row items-center gap-1">
            <IconButton {...control('zoomOut')} icon="remove" onPress={zoomOut} />
            <Text
              variant="label"
              color="white"
              growth="slight"
              className="min-w-[52px] text-center"
            >
              {t('photos.viewer.zoom', { percent: Math.round(zoom.scale * 100) })}
            </Text>
            <IconButton {...control('zoomIn')} icon="add" onPress={zoomIn} />
          </View>
          {paths.length > 1 && (
            <IconButton {...control('next')} icon="chevron-forward" onPress={turn(1)} />
          )}
        </View>
      </View>
    </Overlay>
  );
}

/** Gives each photo the props of its `Thumbnail`, and the viewer that they open, to be drawn beside them. */
export function usePhotoViewer(paths: readonly string[]) {
  const [shown, setShown] = useState<string>();
  return {
    thumbnails: paths.map((path, index) => ({
      path,
      number: index + 1,
      total: paths.length,
      onOpen: () => setShown(path),
    })),
    viewer: shown !== undefined && paths.includes(shown) && (
      <PhotoViewer
        paths={paths}
        path={shown}
        onShow={setShown}
        onClose={() => setShown(undefined)}
      />
    ),
  };
}
