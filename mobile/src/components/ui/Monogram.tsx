import { isFamilyNameFirst } from '@mendlane/domain';
import { View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { Text } from './Text';

const TONES: Tone[] = ['blue', 'violet', 'emerald', 'amber', 'rose'];

export function Monogram({ name, large }: { name: string; large?: boolean }) {
  const initials = name
    .split(/[\s・]/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? [])
    .slice(0, isFamilyNameFirst(name) ? 1 : 2)
    .join('');
  const tone = TONES[(name.length + 1) % TONES.length] ?? 'blue';
  const shape = large ? 'h-[80px] w-[80px] rounded-full' : 'h-[44px] w-[44px] rounded-tile';
  return (
    <View aria-hidden className={`items-center justify-center bg-${tone}-fill ${shape}`}>
      <Text
        variant={large ? 'display' : 'body'}
        weight="extrabold"
        color={`${tone}-text`}
        growth="none"
      >
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
