import { reviewObstacle, type Page, type RepairReview, type Review } from '@mendlane/domain';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {
  changeReply,
  changeReport,
  declineReviewRequest,
  fetchRepairReview,
  fetchReviewRequests,
  removeReview,
  saveReview,
} from '@/api/reviews';
import type { Loadable } from '@/hooks/loadable';
import { useHistory } from '@/hooks/repairs/useRepairs';
import { useNow } from '@/hooks/useNow';
import { useSeenAnswer } from '@/hooks/useSeenAnswer';

const REQUESTS = 'reviewRequests';
/** The queries that show a review or count it. */
const AFFECTED = ['repairReview', 'reviews', 'receivedReviews', 'shop', 'shops'];

const reviewKey = (repairId: string) => ['repairReview', repairId];

export const useRepairReview = (repairId: string): Loadable<RepairReview> =>
  useSeenAnswer(reviewKey(repairId), () => fetchRepairReview(repairId));

function dropRequest(queryClient: QueryClient, repairId: string) {
  queryClient.setQueriesData<string[]>({ queryKey: [REQUESTS] }, (ids) =>
    ids?.filter((id) => id !== repairId),
  );
}

function showReview(queryClient: QueryClient, repairId: string, review: Review | null) {
  dropRequest(queryClient, repairId);
  queryClient.setQueryData<RepairReview>(reviewKey(repairId), { review, obstacle: null });
  const withReview = (page: Page<Review>) => ({
    ...page,
    items: page.items.map((listed) => (listed.id === review?.id ? review : listed)),
  });
  queryClient.setQueriesData<InfiniteData<Page<Review>>>(
    { queryKey: ['receivedReviews'] },
    (list) => list && { ...list, pages: list.pages.map(withReview) },
  );
}

function useReviewChange<Body = void>(
  repairId: string,
  send: (repairId: string, body: Body) => Promise<Review | null>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => send(repairId, body),
    onSuccess: (review) => showReview(queryClient, repairId, review),
    // After a refusal too, which may mean that someone else has changed it.
    onSettled: () => {
      for (const name of AFFECTED) void queryClient.invalidateQueries({ queryKey: [name] });
    },
  });
}

export const useSaveReview = (repairId: string) => useReviewChange(repairId, saveReview);
export const useRemoveReview = (repairId: string) => useReviewChange(repairId, removeReview);
export const useChangeReply = (repairId: string) => useReviewChange(repairId, changeReply);
export const useChangeReport = (repairId: string) => useReviewChange(repairId, changeReport);

/** The latest collected repair that its customer has neither reviewed nor declined to. */
export function useReviewRequest() {
  const now = useNow();
  const recent = (useHistory().data ?? []).filter((record) => !reviewObstacle(record, now));
  const { data: asked } = useQuery({
    queryKey: [REQUESTS, recent.length],
    queryFn: recent.length > 0 ? fetchReviewRequests : skipToken,
    placeholderData: keepPreviousData,
  });
  return recent.find(({ id }) => asked?.includes(id));
}

export function useDeclineReviewRequest() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: declineReviewRequest,
    onSuccess: (_, repairId) => dropRequest(queryClient, repairId),
  });
}
