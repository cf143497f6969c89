import { DataProvider } from '@context/DataProvider';
import { useSession } from '@context/SessionContext';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import type { PropsWithChildren } from 'react';
import { given, type World } from './given';

/** Lets calls and disk writes that wait on nothing finish. */
export const settle = () => act(() => setImmediate());

/** Runs hooks on the real data path: behind sign-in as screens do, unless `signedOut` too. */
export async function renderData<Result>(
  useHooks: () => Result,
  { signedOut = false, ...world }: World & { signedOut?: boolean } = {},
) {
  function Gate({ children }: PropsWithChildren) {
    const { ready, user } = useSession();
    return ready && (user || signedOut) ? children : null;
  }

  given(world);
  const view = renderHook(useHooks, {
    wrapper: ({ children }) => (
      <DataProvider>
        <Gate>{children}</Gate>
      </DataProvider>
    ),
  });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  await settle();
  return view;
}
