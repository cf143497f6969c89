import { useAccountData } from '@context/SessionContext';
import type { Repair } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import { addAddendum } from '@/api/records';
import { addStaffNote } from '@/api/staffNotes';
import { newId } from '@/platform/ids';

interface Note {
  id: string;
  body: string;
}

function useAddNote(repairId: string, post: (id: string, note: Note) => Promise<Repair>) {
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

export const useAddStaffNote = (repairId: string) => useAddNote(repairId, addStaffNote);
export const useAddAddendum = (repairId: string) => useAddNote(repairId, addAddendum);
