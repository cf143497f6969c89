import type { NewStaffNote } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import { useAccountData } from '@context/SessionContext';
import { addStaffNote } from '@/api/staffNotes';
import { newId } from '@/platform/ids';

export function useAddStaffNote(repairId: string) {
  const { replica } = useAccountData();
  const { mutateAsync, variables, isPending, error } = useMutation({
    mutationFn: (note: NewStaffNote) => addStaffNote(repairId, note),
    onSuccess: (repair) => replica.accept({ repairs: [repair] }),
  });
  // The same words keep their id, so a try whose answer was lost is not added twice.
  const add = (body: string) =>
    mutateAsync(variables?.body === body ? variables : { id: newId(), body });
  return { add, busy: isPending, error };
}
