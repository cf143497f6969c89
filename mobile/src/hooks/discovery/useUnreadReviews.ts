import { MINUTE_MS, ratingOf, type Review } from '@mendlane/domain';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchUnreadReviews, markReviewsRead } from '@/api/reviews';
import { useOwnShop } from '@/hooks/useShops';

const KEY = 'unreadReviews';
const NONE: string[] = [];

/** The ids of the reviews that nobody on the team has read, newest first. */
export function useUnreadReviews(): string[] {
  const shop = useOwnShop().data;
  const shopId = shop && ratingOf(shop).count > 0 ? shop.id : undefined;
  const { data } = useQuery({
    queryKey: [KEY, shopId],
    queryFn: shopId ? () => fetchUnreadReviews(shopId) : skipToken,
    refetchInterval: MINUTE_MS,
  });
  return data ?? NONE;
}

/** Marks them read once the newest is listed. It answers with those that were new on this visit. */
export function useReadReviews(shopId: string, listed: Review[] = []): string[] {
  const queryClient = useQueryClient();
  const unread = useUnreadReviews();
  const [read, setRead] = useState(NONE);
  const { mutate } = useMutation({
    mutationFn: (ids: string[]) => markReviewsRead(shopId, ids),
    onSuccess: (_, ids) => {
      setRead((earlier) => [...earlier, ...ids]);
      return queryClient.invalidateQueries({ queryKey: [KEY] });
    },
  });
  const shown = useIsFocused() && listed.some(({ id }) => id === unread[0]);
  useEffect(() => {
    if (shown) mutate(unread);
  }, [shown, unread, mutate]);
  return [...read, ...unread];
}
