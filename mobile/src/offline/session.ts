import { signedInSchema, type SignedIn, type User } from '@mendlane/domain';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { tolerant } from '@/lib/tolerant';
import type { TextStorage } from '@/platform/textStorage';
import { scopeOf, type AccountData } from './accountData';
import { readStored } from './readStored';
import type { VisitorData } from './visitorData';

const KEY = 'mendlane.session';

export interface SessionState {
  /** False until the saved session has been looked for. */
  ready: boolean;
  user: User | null;
  data: AccountData | null;
  /** In place of `data`, while nobody is signed in. */
  visitorData: VisitorData | null;
}

interface Parts {
  vault: TextStorage;
  /** Has the server end this token's session, now or at the next connection. */
  revoke: (token: string) => Promise<void>;
  fetchUser: () => Promise<User>;
  authorize: (token: string | null) => void;
  openData: (user: User) => AccountData;
  openVisitorData: () => VisitorData;
  /** The account that the device's settings belong to, if any. */
  lastAccount: () => Promise<string | undefined>;
  setDraftsAside: (userId: string) => Promise<void>;
  /** Removes everything else that the account left on the device. */
  wipe: () => Promise<unknown>;
  /** Removes what the device holds of the shop that this person is no longer part of. */
  forgetShop: (user: User) => void;
}

export async function readSavedSession(vault: TextStorage): Promise<SignedIn | undefined> {
  // A keychain that cannot be read, as after a change of screen lock, means signing in again.
  return readStored(await vault.getItem(KEY).catch(() => null), tolerant(signedInSchema));
}

export function createSession(parts: Parts) {
  const { vault, fetchUser, authorize, openData, openVisitorData, wipe, forgetShop } = parts;
  const store = createStore<SessionState>(() => ({
    ready: false,
    user: null,
    data: null,
    visitorData: null,
  }));
  let token: string | null = null;

  function closeData() {
    const { data, visitorData } = store.getState();
    (data ?? visitorData)?.close();
  }

  function showVisitor() {
    token = null;
    authorize(null);
    store.setState({ ready: true, user: null, data: null, visitorData: openVisitorData() });
  }

  function show(user: User) {
    const shown = store.getState().user;
    if (shown && scopeOf(shown) === scopeOf(user)) {
      store.setState({ user });
    } else {
      closeData();
      if (shown?.shopId) forgetShop(shown);
      store.setState({ ready: true, user, data: openData(user), visitorData: null });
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

  /** A session can be lost with no sign-out, and what it left must not reach a visitor. */
  async function clearLostSession() {
    const userId = await parts.lastAccount();
    if (userId) await Promise.allSettled([parts.setDraftsAside(userId), wipe()]);
  }

  /** For a session that a deleted copy of the app left in the keychain. */
  async function dropSaved(): Promise<void> {
    const saved = await readSavedSession(vault);
    if (saved) await parts.revoke(saved.token);
    await vault.removeItem(KEY).catch(() => undefined);
  }

  /** Comes before `end`, unless the server has ended the session itself. */
  async function revoke(): Promise<void> {
    if (token) await parts.revoke(token);
  }

  async function restore(): Promise<void> {
    const saved = await readSavedSession(vault);
    if (saved) enter(saved);
    else await clearLostSession().then(showVisitor);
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
    closeData();
    // Begun first, or it would take the visitor's new cache with it.
    const wiping = wipe();
    showVisitor();
    await Promise.all([vault.removeItem(KEY), wiping]);
  }

  /** Stops all work for the account, which stays saved for `restore`. */
  function close(): void {
    closeData();
    store.setState(store.getInitialState());
  }

  return { store, dropSaved, restore, begin, setUser, refreshUser, leaveShop, revoke, end, close };
}
