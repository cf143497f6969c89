import { device } from '../device';

export const getNetworkStateAsync = async () => ({ isConnected: device.online });
export const addNetworkStateListener = (listener: () => void) => device.listen('network', listener);
