import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Shortcuts in a browser. Keys held with a modifier stay the browser's own. */
export function useKeyboardShortcuts(actions: Partial<Record<string, () => void>>): void {
  const onKey = useEffectEvent(({ key, altKey, ctrlKey, metaKey }: KeyboardEvent) => {
    if (!altKey && !ctrlKey && !metaKey) actions[key]?.();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
