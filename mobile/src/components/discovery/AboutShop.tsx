import type { Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { openWebsite } from '@/lib/contact';

function Website({ url }: { url: string }) {
  const { t } = useTranslation();
  const site = url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
  return (
    <View className="-my-2.5 items-start">
      <TextLink
        icon="globe-outline"
        label={site}
        aria-label={t('shop.websiteAt', { site })}
        onPress={() => openWebsite(url)}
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
