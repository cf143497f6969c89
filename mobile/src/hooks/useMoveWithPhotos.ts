import { useServices } from '@context/ServicesContext';
import type { Move } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useMoveRepair } from './useRepairs';

/** A staff move, after its intake photos. Closing its sheet while they upload calls it off. */
export function useMoveWithPhotos(repairId: string) {
  const { keptPhotos } = useServices();
  const moveRepair = useMoveRepair(repairId);
  const uploads = useRef<AbortController>(null);
  useEffect(() => () => uploads.current?.abort(), []);

  return useMutation({
    mutationFn: async (move: Move) => {
      uploads.current = new AbortController();
      const { signal } = uploads.current;
      for (const path of move.intake?.photoPaths ?? []) await keptPhotos.upload(path, signal);
      return moveRepair.mutateAsync(move);
    },
  });
}
