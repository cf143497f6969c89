import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useDiscardPhotos } from '@/hooks/repairs/usePhoto';
import { usePhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

export const TILE_SIZE = 72;

interface Props {
  paths: readonly string[];
  size?: number;
  subject?: 'photos' | 'logo';
  /** Gives each photo a remove button, which also discards this device's copy. */
  onRemove?: (path: string) => void;
  /** Follows the last photo in its row. */
  children?: ReactNode;
}

export function Photos({ paths, size = TILE_SIZE, subject = 'photos', onRemove, children }: Props) {
  const { t } = useTranslation();
  const discard = useDiscardPhotos();
  const { thumbnails, viewer } = usePhotoViewer(paths);
  if (paths.length === 0 && !children) return null;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {thumbnails.map((photo) => (
        <View key={photo.path}>
          <Thumbnail {...photo} size={size} subject={subject} />
          {onRemove && (
            <Tappable
              aria-label={t(`${subject}.remove`, { number: photo.number })}
              onPress={() => {
                onRemove(photo.path);
                void discard([photo.path]);
              }}
              className="absolute -right-[10px] -top-[10px] h-[44px] w-[44px] items-end p-[5px]"
            >
              <View className="h-[24px] w-[24px] items-center justify-center rounded-full border-2 border-card bg-ink">
                <Icon name="close" size={14} color="card" />
              </View>
            </Tappable>
          )}
        </View>
      ))}
      {children}
      {viewer}
    </View>
  );
}
