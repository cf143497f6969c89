import { useState, type ComponentProps } from 'react';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'> {
  button: Omit<ComponentProps<typeof Button>, 'onPress'>;
}

/** A button that asks first, for an action that takes the button away once it is done. */
export function ConfirmButton({ button, ...sheet }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        look={sheet.destructive ? 'caution' : 'primary'}
        {...button}
        onPress={() => setAsking(true)}
      />
      {asking && <ConfirmSheet {...sheet} onClose={() => setAsking(false)} />}
    </>
  );
}
