import { createStore } from 'zustand/vanilla';

export type ConnectionState = 'online' | 'offline' | 'insecure';

/** Whether the server can be reached, going by the latest call or change of network. */
export const connection = createStore<ConnectionState>(() => 'online');
