import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ListKeys } from './listKeyTypes';

/** On a tablet, a keyboard moves the system's own focus. */
export const useListKeys: (list: RefObject<View | null>, keys: ListKeys) => void = () => undefined;
