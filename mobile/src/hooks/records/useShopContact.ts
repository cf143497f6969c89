import type { ShopContact } from '@mendlane/domain';
import { fetchShopContact } from '@/api/records';
import { useSeenAnswer } from '@/hooks/useSeenAnswer';

/** Where a record's shop is to be reached today, as far as that is known. */
export const useShopContact = (recordId: string): ShopContact | undefined =>
  useSeenAnswer(['shopContact', recordId], () => fetchShopContact(recordId)).data;
