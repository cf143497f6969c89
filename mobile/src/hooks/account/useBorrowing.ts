import { borrowComputer } from '@context/borrowing';
import { useServices } from '@context/ServicesContext';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { isBorrowed } from '@/platform/borrowedTab';

export function useBorrowing() {
  const services = useServices();
  const [borrowed, setShown] = useState(isBorrowed);
  const { mutate, error, isPending, variables } = useMutation({
    scope: { id: 'borrowing' },
    mutationFn: (wanted: boolean) => borrowComputer(services, wanted),
    onSettled: () => setShown(isBorrowed()),
  });
  return { borrowed: isPending ? variables : borrowed, choose: mutate, moving: isPending, error };
}
