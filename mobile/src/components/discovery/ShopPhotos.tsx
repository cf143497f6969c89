import type { Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { usePhotoViewer } from '@/components/repairs/photos/PhotoViewer';
import { Thumbnail } from '@/components/repairs/photos/Thumbnail';
import { Section } from '@/components/ui/Section';

const PHOTO_SIZE = 146;

export function ShopPhotos({ shop: { photoPaths: paths = [] } }: { shop: Shop }) {
  const { t } = useTranslation();
  const { thumbnails, viewer } = usePhotoViewer(paths);
  if (paths.length === 0) return null;
  return (
    <Section title={t('photos.title')}>
      <ScrollView horizontal className="-mx-4" contentContainerClassName="gap-2 px-4">
        {thumbnails.map((photo) => (
          <Thumbnail key={photo.path} {...photo} size={PHOTO_SIZE} />
        ))}
      </ScrollView>
      {viewer}
    </Section>
  );
}
