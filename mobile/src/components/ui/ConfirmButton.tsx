import type { ComponentProps } from 'react';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { SheetButton } from './SheetButton';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'> {
  button: Omit<ComponentProps<typeof Button>, 'onPress'>;
}

/** A button that asks first, for an action that takes the button away once it is done. */
export function ConfirmButton({ button, ...sheet }: Props) {
  return (
    <SheetButton
      look={sheet.destructive ? 'caution' : 'primary'}
      {...button}
      renderSheet={(close) => <ConfirmSheet {...sheet} onClose={close} />}
    />
  );
}
