import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/theme/palette';
import { announceOpen, OpenMark } from './openMark';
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
  const open = use(OpenMark);
  const line = open || highlighted ? 'border-brand' : 'border-hairline';
  const surface = {
    children,
    style: SHADOWS.card,
    className: `rounded-card border ${line} ${open ? 'bg-blue-fill' : 'bg-card'} ${
      flush ? 'overflow-hidden' : 'p-3.5'
    } ${className}`,
  };
  return onPress ? (
    <Tappable onPress={onPress} {...announceOpen(open)} {...surface} />
  ) : (
    <View {...surface} />
  );
}
