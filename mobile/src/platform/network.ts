import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

const isUp = ({ isConnected }: NetworkState) => isConnected !== false;

export const hasNetwork = (): Promise<boolean> => getNetworkStateAsync().then(isUp, () => false);

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => onChange(isUp(state)));
  return () => subscription.remove();
}
