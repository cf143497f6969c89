import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  className?: string;
}

/** An outlined surface that turns blue when chosen. */
export function Choice({ selected, role = 'radio', className = '', ...rest }: Props) {
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      haptic="select"
      className={`rounded-control border ${selected ? 'border-brand bg-blue-fill' : 'border-outline bg-card'} ${
        rest.disabled ? 'opacity-40' : ''
      } ${className}`}
      {...rest}
    />
  );
}

/** A choice that fills a row and ends in a tick. */
export function ChoiceRow({ children, ...choice }: Omit<Props, 'className'>) {
  return (
    <Choice className="flex-row items-center gap-3 p-3" {...choice}>
      {children}
      <Icon
        name={choice.selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={choice.selected ? 'link' : 'faint'}
      />
    </Choice>
  );
}
