import AsyncStorage from '@react-native-async-storage/async-storage';
import { tabStorage } from './borrowedTab';

export interface TextStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

const current = () => tabStorage() ?? AsyncStorage;

/** The device's, or on a borrowed computer the tab's. */
export const textStorage: TextStorage = {
  getItem: async (key) => await current().getItem(key),
  async setItem(key, value) {
    await current().setItem(key, value);
  },
  async removeItem(key) {
    await current().removeItem(key);
  },
};
