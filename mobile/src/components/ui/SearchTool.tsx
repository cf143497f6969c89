import type { ReactNode } from 'react';
import type { IconName } from '@/theme/icons';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** A badge. */
  children?: ReactNode;
}

/** A square button beside a search field. */
export function SearchTool({ icon, label, onPress, children }: Props) {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className="min-h-[48px] w-[48px] items-center justify-center rounded-control border border-outline bg-card"
    >
      <Icon name={icon} size={20} />
      {children}
    </Tappable>
  );
}
