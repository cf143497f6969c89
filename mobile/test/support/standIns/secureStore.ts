import { device } from '../device';

export const getItemAsync = async (key: string) => device.keychain.get(key) ?? null;
export const setItemAsync = async (key: string, value: string) =>
  void device.keychain.set(key, value);
export const deleteItemAsync = async (key: string) => void device.keychain.delete(key);
