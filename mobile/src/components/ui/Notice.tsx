import { use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { ViewportContext } from './viewport';

interface Props {
  icon: IconName;
  tone?: Tone;
  title?: string;
  text?: string;
  /** Set for news that a screen reader should announce. An alert is also brought into view. */
  role?: 'alert' | 'status';
  children?: ReactNode;
}

export function Notice({ icon, tone = 'blue', title, text, role, children }: Props) {
  const color = `${tone}-text` as const;
  const viewport = use(ViewportContext);
  const ref = useRef<View>(null);
  useEffect(
    () => (role === 'alert' ? viewport?.addProblem({ view: ref.current }) : undefined),
    [role, viewport],
  );
  return (
    <View
      ref={ref}
      role={role}
      className={`gap-3 rounded-card border p-3.5 bg-${tone}-fill border-${tone}-line`}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon} size={20} color={color} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="rowTitle" color={color}>
              {title}
            </Text>
          ) : null}
          {text ? (
            <Text variant="note" color={color}>
              {text}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
