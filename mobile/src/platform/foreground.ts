import { AppState, type AppStateStatus } from 'react-native';

// iOS is "inactive" under a permission prompt or the app switcher, where the app still shows.
const shows = (status: AppStateStatus) => status !== 'background';

export const isInForeground = (): boolean => shows(AppState.currentState);

export function watchForeground(onChange: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => onChange(shows(status)));
  return () => subscription.remove();
}
