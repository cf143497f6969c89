import { useServices } from '@context/ServicesContext';
import { LIMITS } from '@mendlane/domain';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheetIOS, Platform } from 'react-native';
import { PhotoTooLarge } from '@/lib/photoSize';
import type { KeptPhotos } from '@/offline/keptPhotos';
import { encodePhoto } from '@/platform/photoEncoder';
import {
  pickPhotos,
  readPhotoAccess,
  recoverPhotos,
  type PhotoSource,
} from '@/platform/photoPicker';
import { usePhotoTrip, useWasInterrupted, type PhotoPlace } from './usePhotoTrip';

type Problem = 'tooMany' | 'tooLarge' | 'unreadable' | 'notSaved';

interface Options {
  place: PhotoPlace;
  /** How many more photos fit. */
  room: number;
  /** How many fit in all. */
  most?: number;
  onPicked: (paths: string[]) => void;
  onProblem: (sentence: string) => void;
}

const SOURCES: PhotoSource[] = ['camera', 'library'];
const PREPARING = { mutationKey: ['preparePhotos'] };
const MEGABYTES = LIMITS.photoBytes / 2 ** 20;

/** One at a time, as a decoded photo is large. One that fails does not cost the others. */
async function keepEach(uris: string[], room: number, keptPhotos: KeptPhotos) {
  const paths: string[] = [];
  let problem: Problem | undefined = uris.length > room ? 'tooMany' : undefined;
  for (const uri of uris.slice(0, room)) {
    let cause: Problem = 'unreadable';
    try {
      const jpeg = await encodePhoto(uri);
      cause = 'notSaved';
      paths.push(await keptPhotos.keep(jpeg));
    } catch (error) {
      problem = error instanceof PhotoTooLarge ? 'tooLarge' : cause;
    }
  }
  return { paths, problem };
}

/** A form that is sent meanwhile would go without the photos that were just picked. */
export const usePreparingPhotos = (): boolean => useIsMutating(PREPARING) > 0;

export function usePhotoPicker({
  place,
  room,
  most = LIMITS.photos,
  onPicked,
  onProblem,
}: Options) {
  const { t } = useTranslation();
  const { keptPhotos } = useServices();
  const trip = usePhotoTrip();
  const [choosing, setChoosing] = useState(false);
  const [refused, setRefused] = useState(false);
  // Never fresh, so that it is read again on the way back from the phone's settings.
  const access = useQuery({ queryKey: ['photoAccess'], queryFn: readPhotoAccess, staleTime: 0 });

  const keep = useMutation({
    ...PREPARING,
    mutationFn: (uris: string[]) => keepEach(uris, room, keptPhotos),
    onSuccess: ({ paths, problem }) => {
      if (paths.length > 0) onPicked(paths);
      if (problem) onProblem(t(`photos.problem.${problem}`, { most, megabytes: MEGABYTES }));
    },
  });

  const pick = useMutation({
    mutationFn: (source: PhotoSource) => trip.during(place, () => pickPhotos(source, room)),
    onSuccess: async (picked) => {
      setRefused(picked === 'denied');
      if (picked === 'denied') await access.refetch();
      else keep.mutate(picked);
    },
    onError: (_, source) =>
      onProblem(t(source === 'camera' ? 'photos.problem.noCamera' : 'photos.problem.unreadable')),
  });

  const interrupted = useWasInterrupted(place);
  const { mutate: recover } = useMutation({
    onMutate: trip.end,
    mutationFn: recoverPhotos,
    onSuccess: (picked) => keep.mutate(picked),
    onError: () => onProblem(t('photos.problem.unreadable')),
  });
  useEffect(() => {
    if (interrupted) recover();
  }, [interrupted, recover]);

  const onClose = () => setChoosing(false);
  const onChoose = (source: PhotoSource) => {
    onClose();
    pick.mutate(source);
  };

  const start = Platform.select({
    android: () => setChoosing(true),
    ios: () =>
      ActionSheetIOS.showActionSheetWithOptions(
        {
          message: t('photos.privacy'),
          options: [...SOURCES.map((source) => t(`photos.${source}`)), t('photos.cancel')],
          cancelButtonIndex: SOURCES.length,
        },
        (index) => {
          const source = SOURCES[index];
          if (source) onChoose(source);
        },
      ),
    // A browser's file chooser offers the camera where there is one.
    default: () => onChoose('library'),
  });

  return {
    denied: access.data === 'blocked' || (refused && access.data !== 'granted'),
    preparing: keep.isPending,
    start,
    sourceSheet: choosing ? { onChoose, onClose } : null,
  };
}
