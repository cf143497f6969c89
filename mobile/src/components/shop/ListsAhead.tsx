import { usePrefetchInfiniteQuery } from '@tanstack/react-query';
import { receivedPages } from '@/hooks/discovery/useReviewList';
import { recordPages } from '@/hooks/records/useShopRecords';

/** Asks for the first page of Records and of Reviews, so that a tap on either waits for no server. */
export function ListsAhead({ shopId }: { shopId: string }) {
  usePrefetchInfiniteQuery(recordPages({}));
  usePrefetchInfiniteQuery(receivedPages(shopId));
  return null;
}
