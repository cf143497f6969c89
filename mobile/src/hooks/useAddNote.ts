import { useAccountData } from '@context/SessionContext';
import type { Repair } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import { newId } from '@/platform/ids';

interface Note {
  id: string;
  body: string;
}

/** Adds a staff note or an addendum, by the call that is given. */
export function useAddNote(repairId: string, post: (id: string, note: Note) => Promise<Repair>) {
  const { replica } = useAccountData();
  const { mutateAsync, variables, isPending, error } = useMutation({
    mutationFn: (note: Note) => post(repairId, note),
    onSuccess: (repair) => replica.accept({ repairs: [repair] }),
  });
  // The same words keep their id, so a try whose answer was lost is not added twice.
  const add = (body: string) =>
    mutateAsync(variables?.body === body ? variables : { id: newId(), body });
  return { add, busy: isPending, error };
}
