import type { Shop } from '@mendlane/domain';
import { StyleSheet, View } from 'react-native';
import { Monogram } from '@/components/ui/Monogram';
import { usePhoto } from '@/hooks/repairs/usePhoto';
import { Image } from '@/platform/Image';

function Logo({ name, path }: { name: string; path: string }) {
  const { uri, onError } = usePhoto(path, 'thumbnail');
  if (!uri) return <Monogram name={name} />;
  return (
    <View aria-hidden className="h-[44px] w-[44px] overflow-hidden rounded-tile bg-white">
      <Image
        accessibilityLabel=""
        source={{ uri }}
        recyclingKey={path}
        cachePolicy="none"
        contentFit="contain"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute inset-0 rounded-tile border border-ink opacity-10" />
    </View>
  );
}

/** Its initials stand in until the logo has come, and where there is none. */
export function ShopLogo({ shop: { name, logoPath } }: { shop: Pick<Shop, 'name' | 'logoPath'> }) {
  return logoPath ? <Logo name={name} path={logoPath} /> : <Monogram name={name} />;
}
