import { signedInSchema, type SignedIn, type User } from '@mendlane/domain';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { tolerant } from '@/lib/tolerant';
import { scopeOf, type AccountData } from './accountData';
import { readStored } from './readStored';

const KEY = 'mendlane.session';

export interface SessionState {
  /** False until the saved session has been looked for. */
  ready: boolean;
  user: User | null;
  data: AccountData | null;
}

interface Parts {
  vault: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
  };
  fetchUser: () => Promise<User>;
  authorize: (token: string | null) => void;
  openData: (user: User) => AccountData;
  /** Removes everything else that the account left on the device. */
  wipe: () => Promise<unknown>;
  /** Removes what the device holds of the shop that this person is no longer part of. */
  forgetShop: (user: User) => void;
}

export function createSession({ vault, fetchUser, authorize, openData, wipe, forgetShop }: Parts) {
  const store = createStore<SessionState>(() => ({ ready: false, user: null, data: null }));
  let token: string | null = null;

  function show(user: User) {
    const { user: shown, data } = store.getState();
    if (shown && scopeOf(shown) === scopeOf(user)) {
      store.setState({ user });
    } else {
      data?.close();
      if (shown?.shopId) forgetShop(shown);
      store.setState({ ready: true, user, data: openData(user) });
    }
  }

  function enter(signedIn: SignedIn) {
    token = signedIn.token;
    authorize(token);
    show(signedIn.user);
  }

  async function begin(signedIn: SignedIn): Promise<void> {
    await vault.setItem(KEY, JSON.stringify(signedIn));
    enter(signedIn);
  }

  async function restore(): Promise<void> {
    // A keychain that cannot be read, as after a change of screen lock, means signing in again.
    const text = await vault.getItem(KEY).catch(() => null);
    const saved = readStored(text, tolerant(signedInSchema));
    if (saved) enter(saved);
    else store.setState({ ready: true });
  }

  async function setUser(user: User): Promise<void> {
    const shown = store.getState().user;
    if (user.id !== shown?.id || shallow(user, shown)) return;
    show(user);
    await vault.setItem(KEY, JSON.stringify({ token, user }));
  }

  async function refreshUser(): Promise<void> {
    const before = store.getState().user;
    if (!before) return;
    const user = await fetchUser().catch(() => before);
    // A change that was saved meanwhile is newer than this answer.
    if (store.getState().user === before) await setUser(user);
  }

  async function leaveShop(): Promise<void> {
    const { user } = store.getState();
    if (user) await setUser({ ...user, shopId: null, shopRole: null });
  }

  async function end(): Promise<void> {
    token = null;
    authorize(null);
    store.getState().data?.close();
    store.setState({ user: null, data: null });
    await Promise.all([vault.removeItem(KEY), wipe()]);
  }

  /** Stops all work for the account, which stays saved for `restore`. */
  function close(): void {
    store.getState().data?.close();
    store.setState(store.getInitialState());
  }

  return { store, restore, begin, setUser, refreshUser, leaveShop, end, close };
}
