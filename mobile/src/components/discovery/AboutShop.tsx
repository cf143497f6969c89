import type { Shop } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PhotoViewer } from '@/components/repairs/photos/PhotoViewer';
import { Thumbnail } from '@/components/repairs/photos/Thumbnail';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { visit } from '@/lib/contact';

const PHOTO_SIZE = 146;

function Website({ url }: { url: string }) {
  const { t } = useTranslation();
  const site = url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
  return (
    <View className="-my-2.5 items-start">
      <TextLink
        icon="globe-outline"
        label={site}
        aria-label={t('shop.websiteAt', { site })}
        onPress={() => visit(url)}
      />
    </View>
  );
}

export function AboutShop({ shop: { about, website } }: { shop: Shop }) {
  return (
    <>
      {about ? <Text selectable>{about}</Text> : null}
      {website ? <Website url={website} /> : null}
    </>
  );
}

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
