import { useSavedShops } from '@context/SessionContext';
import type { Page, ReviewQuery, ReviewSummary } from '@mendlane/domain';
import { infiniteQueryOptions, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isRefusal } from '@/api/ApiError';
import { fetchReceivedReviews, fetchShopReviews } from '@/api/reviews';
import { pagingOf, type Paged } from '@/hooks/loadable';

export interface ReviewList<Item> extends Paged<Item> {
  summary: ReviewSummary | undefined;
}

type Pages<Item> = (Page<Item> & ReviewSummary)[];
type Fetch<Item> = (shopId: string, query: Partial<ReviewQuery>) => Promise<Pages<Item>[number]>;

const pagesOf = <Item>(name: string, fetch: Fetch<Item>, shopId: string, stars?: number) =>
  infiniteQueryOptions({
    queryKey: [name, shopId, stars],
    queryFn: ({ pageParam: cursor }) => fetch(shopId, { stars, cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    staleTime: 0,
  });

type PagesOf<Item> = (shopId: string, stars?: number) => ReturnType<typeof pagesOf<Item>>;

const publicPages = (shopId: string, stars?: number) =>
  pagesOf('reviews', fetchShopReviews, shopId, stars);

/** As the shop's own team sees them. */
export const receivedPages = (shopId: string, stars?: number) =>
  pagesOf('receivedReviews', fetchReceivedReviews, shopId, stars);

/** The pages that were read last time stand in until new ones come, and so offline. */
function usePages<Item>(options: ReturnType<PagesOf<Item>>) {
  const query = useInfiniteQuery(options);

  const { answers } = useSavedShops();
  const seenAs = options.queryKey.join(' ');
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
  list: PagesOf<Item>,
  shopId: string,
  stars?: number,
): ReviewList<Item> {
  const { query, pages } = usePages(list(shopId, stars));
  return {
    data: pages?.flatMap(({ items }) => items),
    // From the whole list, so that it stays in place while another number of stars loads.
    summary: usePages(list(shopId)).pages?.[0],
    ...pagingOf(query),
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}

export const useShopReviews = (shopId: string, stars?: number) =>
  useReviewList(publicPages, shopId, stars);

export const useReceivedReviews = (shopId: string, stars?: number) =>
  useReviewList(receivedPages, shopId, stars);
