import type { Shop } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PhotoViewer } from '@/components/repairs/photos/PhotoViewer';
import { Thumbnail } from '@/components/repairs/photos/Thumbnail';
import { Section } from '@/components/ui/Section';

const PHOTO_SIZE = 146;

export function ShopPhotos({ shop: { photoPaths: paths = [] } }: { shop: Shop }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<string>();
  if (paths.length === 0) return null;
  return (
    <Section title={t('photos.title')}>
      <ScrollView horizontal className="-mx-4" contentContainerClassName="gap-2 px-4">
        {paths.map((path, index) => (
          <Thumbnail
            key={path}
            path={path}
            size={PHOTO_SIZE}
            number={index + 1}
            total={paths.length}
            onOpen={() => setShown(path)}
          />
        ))}
      </ScrollView>
      {shown !== undefined && paths.includes(shown) && (
        <PhotoViewer
          paths={paths}
          path={shown}
          onShow={setShown}
          onClose={() => setShown(undefined)}
        />
      )}
    </Section>
  );
}
