import { createNavigationContainerRef } from '@react-navigation/native';
import { createStore } from 'zustand/vanilla';
import type { Routes } from './routes';

export const navigationRef = createNavigationContainerRef<Routes>();

/** The top of the stack, for toasts, which are drawn outside the navigator. */
export const frontScreen = createStore<{ name?: string; repairId?: string }>(() => ({}));

export function noteFrontScreen(): void {
  const route = navigationRef.getCurrentRoute();
  frontScreen.setState({
    name: navigationRef.getRootState()?.routes.at(-1)?.name,
    repairId: route?.name === 'Repair' ? route.params.repairId.toLowerCase() : undefined,
  });
}
