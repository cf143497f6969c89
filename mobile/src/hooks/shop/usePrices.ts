import type { Shop } from '@mendlane/domain';
import { fetchPrices } from '@/api/prices';
import { useSeenAnswer } from '@/hooks/useSeenAnswer';

/** Keyed by the currency too, since a change of it hides the prices that were seen. */
export const usePrices = ({ id, currency }: Pick<Shop, 'id' | 'currency'>) =>
  useSeenAnswer(['prices', id, currency], () => fetchPrices(id));
