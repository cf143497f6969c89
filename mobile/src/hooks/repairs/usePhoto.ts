import { useServices } from '@context/ServicesContext';
import { SessionContext } from '@context/SessionContext';
import { useQuery } from '@tanstack/react-query';
import { use, useState } from 'react';
import { useStore } from 'zustand';
import type { PhotoSize } from '@/api/photos';

/** Where on this device a photo can be shown from, after fetching it if need be. */
export function usePhoto(path: string, size: PhotoSize) {
  const { keptPhotos, seenPhotos } = useServices();
  const [undrawable, setUndrawable] = useState<string>();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['photo', path, size],
    queryFn: async () => (await keptPhotos.uriOf(path)) ?? seenPhotos.load(path, size),
  });
  const broken = data !== undefined && data === undrawable;

  return {
    uri: broken ? undefined : data,
    failed: !isFetching && (broken || (isError && !data)),
    onError: () => setUndrawable(data),
    retry: () => void refetch().then(() => setUndrawable(undefined)),
  };
}

export const useUploadProgress = (path: string): number | undefined =>
  useStore(useServices().keptPhotos.progress, (shares) => shares[path]);

/** Spares any that the outbox has still to send, as while a pending booking is edited. */
export function useDiscardPhotos() {
  const { keptPhotos } = useServices();
  return use(SessionContext).data?.outbox.discardPhotos ?? keptPhotos.discard;
}
