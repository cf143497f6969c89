import type { User } from '@mendlane/domain';
import { createContext, use } from 'react';
import type { AccountData } from '@/offline/accountData';
import type { SessionState } from '@/offline/session';

export const SessionContext = createContext<SessionState>({
  ready: false,
  user: null,
  data: null,
  visitorData: null,
});

function signedIn<Value>(value: Value | null): Value {
  if (value === null) throw new Error('This screen is only for someone who is signed in.');
  return value;
}

export const useSession = (): Pick<SessionState, 'ready' | 'user'> => use(SessionContext);

export const useUser = (): User => signedIn(use(SessionContext).user);

export const useAccountData = (): AccountData => signedIn(use(SessionContext).data);

/** The shops that this account, or else this visitor, has seen. */
export function useSavedShops(): AccountData['shops'] {
  const { data, visitorData } = use(SessionContext);
  return (visitorData ?? signedIn(data)).shops;
}
