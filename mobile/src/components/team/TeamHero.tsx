import { View } from 'react-native';
import { Hero, HeroPill } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';

export function TeamHero({ label, title, text }: { label?: string; title: string; text: string }) {
  return (
    <Hero>
      {label ? <HeroPill label={label} /> : null}
      <View className="gap-1">
        <Text variant="title" color="white" headingLevel={2}>
          {title}
        </Text>
        <Text variant="note" color="frost">
          {text}
        </Text>
      </View>
    </Hero>
  );
}
