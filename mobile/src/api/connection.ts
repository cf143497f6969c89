import { createStore } from 'zustand/vanilla';
import type { NoAnswer } from './ApiError';

/** Whether the server can be reached, going by the latest call or change of network. */
export const connection = createStore<'online' | NoAnswer>(() => 'online');
