import { tab, type Tab } from '@/platform/tabs';

/** In a browser only the newest tab runs the app. A displaced one never gets a session. */
export const useTabTakeover = (): Pick<Tab, 'displaced' | 'reclaim'> => tab;
