import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

const isUp = ({ isConnected }: NetworkState) => isConnected !== false;

export const hasNetwork = (): Promise<boolean> => getNetworkStateAsync().then(isUp, () => false);

/** Android repeats its state whenever the signal's strength changes, which is no news. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  let last: string | undefined;
  const subscription = addNetworkStateListener((state) => {
    const now = [state.type, state.isConnected, state.isInternetReachable].join();
    if (now === last) return;
    last = now;
    onChange(isUp(state));
  });
  return () => subscription.remove();
}
