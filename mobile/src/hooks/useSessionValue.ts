import { useServices } from '@context/ServicesContext';
import { useStore } from 'zustand';

/** A value that every screen shares, held in memory only and dropped at sign-out. */
export function useSessionValue<Value>(key: string): [Value | null, (value: Value | null) => void] {
  const { unsaved } = useServices().settings;
  const value = useStore(unsaved, (values) => values[key] as Value | undefined);
  return [value ?? null, (next) => unsaved.setState({ [key]: next })];
}
