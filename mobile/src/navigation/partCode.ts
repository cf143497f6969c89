import type { ComponentType } from 'react';
import type { UpdateWatcher } from '@/components/updates/UpdateWatcher';
import type { Audience } from './audience';

/** What each of the app's later parts brings. */
export interface PartCode {
  navigators: Partial<Record<Audience, ComponentType>>;
  UpdateWatcher: typeof UpdateWatcher;
  /** All of English, of which a browser's first screens have only their own share. */
  en: object;
}
