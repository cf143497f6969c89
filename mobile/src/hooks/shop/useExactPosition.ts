import type { Point } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import { readExactPosition } from '@/platform/exactPosition';

export function useExactPosition(onFound: (point: Point) => void) {
  const { mutate, data, isPending, reset } = useMutation({ mutationFn: readExactPosition });
  return {
    locating: isPending,
    obstacle: typeof data === 'string' ? data : undefined,
    /** Also disowns a fix that is still on its way. */
    dismiss: reset,
    locate: () =>
      mutate(undefined, {
        onSuccess: (fix) => {
          if (typeof fix !== 'string') onFound(fix);
        },
      }),
  };
}
