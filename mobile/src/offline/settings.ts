import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { readStored } from './readStored';

const KEY = 'mendlane.settings';
const valuesSchema = z.record(z.string(), z.unknown());

/** Set from when someone's place at a shop ends until they have read that it has. */
export const LEFT_SHOP = 'leftShop';

interface SettingsState {
  loaded: boolean;
  values: Record<string, unknown>;
}

/** Small choices that outlast a restart, but not a sign-out. */
export function createSettings(storage: AsyncStorageStatic) {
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

  /** Leaves nothing but the given values. */
  async function wipe(values?: Record<string, unknown>): Promise<void> {
    unsaved.setState({}, true);
    await loading;
    store.setState({ values: values ?? {} });
    await (values ? storage.setItem(KEY, JSON.stringify(values)) : storage.removeItem(KEY));
  }

  return { store, unsaved, set, wipe };
}
