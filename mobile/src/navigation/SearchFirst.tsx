import { findFocusedRoute, type InitialState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFirstSearch } from '@/hooks/discovery/useFirstSearch';

interface Props {
  initialState: () => InitialState;
  children: ReactNode;
}

const showsShops = (state: InitialState) =>
  ['CustomerHome', 'Shops'].includes(findFocusedRoute(state)?.name ?? '');

function FirstSearch({ onDone }: { onDone: () => void }) {
  useFirstSearch(onDone);
  return null;
}

/** A browser that opens on Shops asks for them first, and draws while a slow answer is on its way. */
export function SearchFirst({ initialState, children }: Props) {
  const [asking, setAsking] = useState(() => Platform.OS === 'web' && showsShops(initialState()));
  return asking ? <FirstSearch onDone={() => setAsking(false)} /> : children;
}
