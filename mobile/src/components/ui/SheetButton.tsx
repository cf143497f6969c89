import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  startsOpen?: boolean;
  renderSheet: (close: () => void) => ReactNode;
}

export function SheetButton({ startsOpen = false, renderSheet, ...button }: Props) {
  const [open, setOpen] = useState(startsOpen);
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}
