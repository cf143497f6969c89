import { useSavedShops } from '@context/SessionContext';
import type { Page, ReviewQuery, ReviewSummary } from '@mendlane/domain';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isRefusal } from '@/api/ApiError';
import { fetchReceivedReviews, fetchShopReviews } from '@/api/reviews';
import { pagingOf, type Paged } from '@/hooks/loadable';

export interface ReviewList<Item> extends Paged<Item> {
  summary: ReviewSummary | undefined;
}

type Pages<Item> = (Page<Item> & ReviewSummary)[];
type Fetch<Item> = (shopId: string, query: Partial<ReviewQuery>) => Promise<Pages<Item>[number]>;

/** The pages that were read last time stand in until new ones come, and so offline. */
function usePages<Item>(name: string, fetch: Fetch<Item>, shopId: string, stars?: number) {
  const queryKey = [name, shopId, stars];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) => fetch(shopId, { stars, cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    staleTime: 0,
  });

  const { answers } = useSavedShops();
  const seenAs = queryKey.join(' ');
  const fetched = isRefusal(query.error, 'not_found') ? null : query.data?.pages;
  useEffect(() => {
    if (fetched !== undefined) void answers.save(seenAs, fetched);
  }, [answers, seenAs, fetched]);
  const { data: seen } = useQuery({
    queryKey: ['seenAnswer', seenAs],
    queryFn: fetched === undefined ? () => answers.find<Pages<Item>>(seenAs) : skipToken,
    gcTime: 0,
  });
  return { query, pages: fetched === undefined ? seen : fetched };
}

function useReviewList<Item>(
  name: string,
  fetch: Fetch<Item>,
  shopId: string,
  stars?: number,
): ReviewList<Item> {
  const { query, pages } = usePages(name, fetch, shopId, stars);
  return {
    data: pages?.flatMap(({ items }) => items),
    // From the whole list, so that it stays in place while another number of stars loads.
    summary: usePages(name, fetch, shopId).pages?.[0],
    ...pagingOf(query),
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}

export const useShopReviews = (shopId: string, stars?: number) =>
  useReviewList('reviews', fetchShopReviews, shopId, stars);

/** As the shop's own team sees them. */
export const useReceivedReviews = (shopId: string, stars?: number) =>
  useReviewList('receivedReviews', fetchReceivedReviews, shopId, stars);
