import { useSavedShops } from '@context/SessionContext';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Loadable } from './loadable';

/** A query whose last answer stays readable offline. `keep` takes a newer one, as from a write. */
export function useSeenAnswer<Answer extends object>(
  queryKey: string[],
  fetchAnswer: () => Promise<Answer>,
): Loadable<Answer> & { keep: (answer: Answer) => Promise<void> } {
  const { answers } = useSavedShops();
  const queryClient = useQueryClient();
  const name = queryKey.join(' ');
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: async () => {
      const answer = await fetchAnswer();
      void answers.save(name, answer);
      return answer;
    },
  });
  const { data: seen } = useQuery({
    queryKey: ['seenAnswer', name],
    queryFn: data ? skipToken : () => answers.find<Answer>(name),
    gcTime: 0,
  });

  return {
    data: data ?? seen ?? undefined,
    error,
    refresh: () => refetch(),
    keep: async (answer) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, answer);
      void answers.save(name, answer);
    },
  };
}
