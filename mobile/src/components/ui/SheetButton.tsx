import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  renderSheet: (close: () => void) => ReactNode;
}

export function SheetButton({ renderSheet, ...button }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}
