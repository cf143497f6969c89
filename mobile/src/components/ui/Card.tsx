import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/theme/palette';
import { Tappable } from './Tappable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  highlighted?: boolean;
  /** For rows that bring their own padding. */
  flush?: boolean;
  className?: string;
}

export function Card({ children, onPress, highlighted, flush, className = '' }: Props) {
  const surface = {
    children,
    style: SHADOWS.card,
    className: `rounded-card border bg-card ${highlighted ? 'border-brand' : 'border-hairline'} ${
      flush ? 'overflow-hidden' : 'p-3.5'
    } ${className}`,
  };
  return onPress ? <Tappable onPress={onPress} {...surface} /> : <View {...surface} />;
}
