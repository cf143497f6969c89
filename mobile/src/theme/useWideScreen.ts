import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

export const useWideScreen = (): boolean => useWindowDimensions().width >= WIDE_FROM;
