import { useServices } from '@context/ServicesContext';
import { useUser } from '@context/SessionContext';
import type { Shop } from '@mendlane/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/api/ApiError';
import { changeShop, createShop, fetchShop } from '@/api/shops';
import { useSaveEdit, type SaveHandlers } from '@/hooks/useSaveEdit';
import { shopKey, useRememberShops } from '@/hooks/useShops';
import { SHOP_EDITS } from '@/lib/shop/shopEdits';
import { useShopDraft } from './useShopDraft';

export function useCreateShop() {
  const draft = useShopDraft();
  const { session } = useServices();
  const user = useUser();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createShop,
    onSuccess: (shop) => {
      queryClient.setQueryData(shopKey(shop.id), shop);
      draft.clear();
      return session.setUser({ ...user, shopId: shop.id, shopRole: 'owner' });
    },
    onError: (error) => {
      // An earlier try was stored, but its answer was lost.
      if (isRefusal(error, 'already_has_shop')) void session.refreshUser();
    },
  });
}

export function useSaveShop(id: string, handlers: SaveHandlers<Shop>) {
  const { keptPhotos } = useServices();
  const queryClient = useQueryClient();
  const remember = useRememberShops();
  async function keep(shop: Shop) {
    await queryClient.cancelQueries({ queryKey: shopKey(id) });
    remember([shop]);
    return shop;
  }
  return useSaveEdit({
    rules: SHOP_EDITS,
    send: async (change) => {
      const pictures = [change.logoPath ?? [], change.photoPaths ?? []].flat();
      for (const path of pictures) await keptPhotos.upload(path);
      const saved = await changeShop(id, change);
      if (pictures.length > 0) void keptPhotos.discard(pictures);
      return keep(saved);
    },
    read: () => fetchShop(id).then(keep),
    ...handlers,
  });
}

export function useChangeShopLanguage(id: string) {
  const queryClient = useQueryClient();
  const remember = useRememberShops();
  return useMutation({
    mutationFn: (language: string) => changeShop(id, { language }),
    onSuccess: async (shop) => {
      await queryClient.cancelQueries({ queryKey: shopKey(id) });
      remember([shop]);
    },
  });
}
