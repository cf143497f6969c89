import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTextRoom } from '@/theme/useTextRoom';

const LOOKS = {
  plain: { label: { variant: 'note' }, amount: { variant: 'strong' } },
  quiet: {
    label: { variant: 'note', color: 'muted' },
    amount: { variant: 'note', color: 'muted' },
  },
  sum: { label: { variant: 'rowTitle' }, amount: { variant: 'lead', weight: 'extrabold' } },
} as const;

interface Props {
  label: string;
  amount: string;
  look?: keyof typeof LOOKS;
  /** A tag beside the label. */
  children?: ReactNode;
}

export function AmountRow({ label, amount, look = 'plain', children }: Props) {
  const room = useTextRoom(80);
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end gap-x-4">
      <View style={room} className="flex-row flex-wrap items-center gap-x-2">
        <Text {...LOOKS[look].label} className="max-w-full">
          {label}
        </Text>
        {children}
      </View>
      <Text {...LOOKS[look].amount} className="max-w-full">
        {amount}
      </Text>
    </View>
  );
}
