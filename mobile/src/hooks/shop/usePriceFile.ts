import { LIMITS } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { ApiError } from '@/api/ApiError';
import { previewPriceFile, pricesUrl } from '@/api/prices';
import { useExport } from '@/hooks/useExport';
import type { PickedFile } from '@/platform/fileTypes';
import { pickCsv } from '@/platform/pickCsv';

/** Picks a CSV file and has the server read it. Nothing is saved. */
export function usePriceFile(shopId: string) {
  const preview = useMutation({
    mutationFn: async (file: PickedFile) => {
      if (file.size > LIMITS.priceFileBytes) {
        const megabytes = LIMITS.priceFileBytes / 2 ** 20;
        const message = t('priceEditor.file.tooLarge', { megabytes });
        throw new ApiError({ kind: 'refused', code: 'too_large', message });
      }
      return previewPriceFile(shopId, await file.arrayBuffer());
    },
  });
  return { preview, choose: () => void pickCsv().then((file) => file && preview.mutate(file)) };
}

export function usePriceExport({ id, name }: { id: string; name: string }) {
  const { mutate, isPending, error } = useExport();
  const fileName = t('priceEditor.file.name', { shop: name });
  return { start: () => mutate({ path: `${pricesUrl(id)}.csv`, fileName }), isPending, error };
}
