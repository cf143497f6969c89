import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { TextStorage } from '@/platform/textStorage';
import { isDraftKey } from './drafts';
import { readStored } from './readStored';
import { visitorsBooking, withResumed } from './signInPurpose';

const KEY = 'mendlane.settings';
const SET_ASIDE = 'drafts-of.';
const ACCOUNT = 'account';
const valuesSchema = z.record(z.string(), z.unknown());

/** Set from when someone's place at a shop ends until they have read that it has. */
export const LEFT_SHOP = 'leftShop';

/** Starts the key of a choice about the device, such as its printer's paper, which outlasts a sign-out. */
export const OF_DEVICE = 'this-device.';

const isLasting = (key: string) => key.startsWith(SET_ASIDE) || key.startsWith(OF_DEVICE);

interface SettingsState {
  loaded: boolean;
  values: Record<string, unknown>;
}

/** Small choices that outlast a restart, but not a sign-out. */
export function createSettings(storage: TextStorage) {
  const store = createStore<SettingsState>(() => ({ loaded: false, values: {} }));
  const unsaved = createStore<Record<string, unknown>>(() => ({}));

  const loading = storage
    .getItem(KEY)
    .catch(() => null)
    .then((text) => {
      const saved = readStored(text, valuesSchema);
      store.setState(({ values }) => ({ loaded: true, values: { ...saved, ...values } }));
    });

  async function set(key: string, value: unknown): Promise<void> {
    store.setState(({ values }) => ({ values: { ...values, [key]: value } }));
    await loading;
    await storage.setItem(KEY, JSON.stringify(store.getState().values));
  }

  const valuesWhere = (wanted: (key: string) => boolean) =>
    Object.entries(store.getState().values).filter(([key, value]) => value && wanted(key));

  /** Keeps the drafts through a wipe, where only their own account gets them back. */
  async function setDraftsAside(userId: string): Promise<void> {
    await loading;
    const drafts = valuesWhere(isDraftKey);
    if (drafts.length > 0) await set(SET_ASIDE + userId, Object.fromEntries(drafts));
  }

  /** Makes the settings this account's, and gives it back the drafts that it had set aside. */
  async function openFor(userId: string): Promise<void> {
    await loading;
    const drafts = valuesSchema.safeParse(store.getState().values[SET_ASIDE + userId]).data;
    if (drafts) {
      const resumed = { ...drafts, [SET_ASIDE + userId]: undefined };
      store.setState(({ values }) => ({ values: withResumed(values, resumed) }));
    }
    await set(ACCOUNT, userId);
  }

  const lastAccount = () =>
    loading.then(() => z.string().safeParse(store.getState().values[ACCOUNT]).data);

  const saveOnly = (values: Record<string, unknown>) =>
    Object.keys(values).length > 0
      ? storage.setItem(KEY, JSON.stringify(values))
      : storage.removeItem(KEY);

  /** All but the drafts that accounts have set aside. */
  const ofVisitor = () => Object.fromEntries(valuesWhere((key) => !key.startsWith(SET_ASIDE)));

  /** Takes a visitor's settings along as `changeStorage` puts another storage behind them. */
  async function moveVisitor(changeStorage: () => void): Promise<void> {
    await loading;
    await saveOnly(Object.fromEntries(valuesWhere(isLasting)));
    changeStorage();
    const found = readStored(await storage.getItem(KEY), valuesSchema);
    store.setState({ values: { ...found, ...ofVisitor() } });
    await saveOnly(store.getState().values);
  }

  /** Leaves nothing but the given values, the device's, drafts that were set aside, and a visitor's booking. */
  async function wipe(values?: Record<string, unknown>): Promise<void> {
    unsaved.setState({}, true);
    await loading;
    const lasting = valuesWhere(isLasting);
    const left = {
      ...Object.fromEntries(lasting),
      ...visitorsBooking(store.getState().values),
      ...values,
    };
    store.setState({ values: left });
    await saveOnly(left);
  }

  return {
    store,
    unsaved,
    set,
    setDraftsAside,
    openFor,
    lastAccount,
    ofVisitor,
    moveVisitor,
    wipe,
  };
}
