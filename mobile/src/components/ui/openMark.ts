import { createContext } from 'react';
import { Platform } from 'react-native';

/** Whether a row's item is the one open beside its list. Undefined where nothing opens beside it. */
export const OpenMark = createContext<boolean | undefined>(undefined);

/** Says so to a screen reader. In a browser, it is also how the arrow keys find the rows. */
export const announceOpen = (open: boolean | undefined) =>
  Platform.OS === 'web' ? { 'aria-current': open } : { 'aria-selected': open };
