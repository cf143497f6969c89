import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

/** A value that every screen shares, held in memory only and dropped at sign-out. */
export function useSessionValue<Value>(
  name: string,
): [value: Value | null, setValue: (value: Value | null) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['sessionValue', name];
  const { data } = useQuery<Value | null>({ queryKey, queryFn: skipToken, gcTime: Infinity });
  return [data ?? null, (value) => void queryClient.setQueryData(queryKey, value)];
}
