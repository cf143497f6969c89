import { unansweredAt, type Repair } from '@mendlane/domain';
import { isRefusal } from '@/api/ApiError';
import { useShop } from '@/hooks/useShops';

/** A request has waited for a working day, or its shop is no longer listed. */
export function useUnanswered({ status, shopId, createdAt }: Repair, now: Date): boolean {
  const shop = useShop(status === 'submitted' ? shopId : null);
  return shop.data
    ? now >= unansweredAt(shop.data, new Date(createdAt))
    : isRefusal(shop.error, 'not_found');
}
