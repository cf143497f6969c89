import { STARS } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';

function Star({ filled, large }: { filled: boolean; large?: boolean }) {
  const outline = large ? 'muted' : 'faint';
  return (
    <Icon
      name={filled ? 'star' : 'star-outline'}
      size={large ? 34 : 15}
      color={filled ? 'amber-dot' : outline}
      growth={large ? 'none' : 'full'}
    />
  );
}

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('rating.stars', { count })} className="flex-row">
      {STARS.map((star) => (
        <Star key={star} filled={star <= count} />
      ))}
    </View>
  );
}

export function StarPicker({
  value = 0,
  onChange,
}: {
  value?: number;
  onChange: (stars: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reviewForm.stars')} className="flex-row justify-center">
      {STARS.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('rating.stars', { count })}
          haptic="select"
          onPress={() => onChange(count)}
          className="h-[48px] min-w-[44px] max-w-[56px] flex-1 items-center justify-center"
        >
          <Star filled={count <= value} large />
        </Tappable>
      ))}
    </View>
  );
}
