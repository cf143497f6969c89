import { useServices } from '@context/ServicesContext';
import { addedRepairSchema, type AddedRepair, type NewAddedRepair } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import {
  ADDED_REPAIRS_KEY,
  addRepair,
  changeAddedRepair,
  fetchAddedRepairs,
  removeAddedRepair,
} from '@/api/deviceHistory';
import { refusal } from '@/api/failures';
import { useSaveEdit, type SaveHandlers } from '@/hooks/useSaveEdit';
import { ADDED_REPAIR_EDITS } from '@/lib/records/addedRepairForm';
import { tolerant } from '@/lib/tolerant';
import { useKeptList, useListChanges, useOfflineCopy, type KeptList } from './useKeptList';

const ADDED_REPAIRS: KeptList<AddedRepair> = {
  setting: 'added-repairs',
  schema: tolerant(addedRepairSchema).array().optional(),
  query: { queryKey: ADDED_REPAIRS_KEY, queryFn: () => fetchAddedRepairs() },
};

export const useKeepAddedRepairs = () => useOfflineCopy(ADDED_REPAIRS);
export const useAddedRepairs = () => useKeptList(ADDED_REPAIRS);

/** Each sends the receipt's photos first. */
export function useSaveAddedRepair(id: string, handlers: SaveHandlers<AddedRepair>) {
  const { keptPhotos } = useServices();
  const { put } = useListChanges(ADDED_REPAIRS);
  async function upload(paths: string[] = []) {
    for (const path of paths) await keptPhotos.upload(path);
  }
  function keep(repair: AddedRepair | undefined) {
    if (!repair) throw refusal('not_found');
    put(repair);
    return repair;
  }

  const add = useMutation({
    mutationFn: async (typed: NewAddedRepair) => {
      await upload(typed.photoPaths);
      return keep(await addRepair(id, typed));
    },
    onSuccess: handlers.onSaved,
    onError: handlers.onError,
  });
  const edit = useSaveEdit({
    rules: ADDED_REPAIR_EDITS,
    send: async (change) => {
      await upload(change.photoPaths);
      return keep(await changeAddedRepair(id, change));
    },
    read: async () => keep((await fetchAddedRepairs()).find((repair) => repair.id === id)),
    ...handlers,
  });
  return { add, edit };
}

export function useRemoveAddedRepair() {
  const { drop } = useListChanges(ADDED_REPAIRS);
  return useMutation({ mutationFn: removeAddedRepair, onSuccess: (_, id) => drop(id) });
}
