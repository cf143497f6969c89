import type { Suggestions } from '@mendlane/domain';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { fetchSuggestions } from '@/api/shops';
import { loadable, type Loadable } from '@/hooks/loadable';
import { useRememberShops } from '@/hooks/useShops';
import { useOrigin } from './useOrigin';

const TYPING_PAUSE_MS = 150;

export interface SuggestionSource extends Loadable<Suggestions> {
  /** Enter was pressed on this text. */
  submitted: boolean;
  /** Skips the pause. Undefined if the call fails or the text changes first. */
  askNow: () => Promise<Suggestions | undefined>;
}

/** Only ever the answer to the text as it stands. */
export function useSuggestions(text: string): SuggestionSource {
  const queryClient = useQueryClient();
  const remember = useRememberShops();
  const { origin } = useOrigin();
  const q = text.trim();
  const [submittedText, setSubmittedText] = useState<string>();
  const [paused] = useDebounce(q, TYPING_PAUSE_MS);
  const search = { q, lat: origin?.lat, lng: origin?.lng };
  const options = queryOptions({
    queryKey: ['suggestions', search],
    queryFn: async ({ signal }) => {
      const suggestions = await fetchSuggestions(search, signal);
      remember(suggestions.shops);
      return suggestions;
    },
  });
  const query = useQuery({ ...options, enabled: q !== '' && q === paused });

  return {
    ...loadable(query),
    submitted: submittedText === q,
    askNow: async () => {
      if (q === '') return undefined;
      setSubmittedText(q);
      return query.data ?? queryClient.query(options).catch(() => undefined);
    },
  };
}
