import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './palette';

/** The tokens as values, for what cannot take a class: icons, SVG and native props. */
export const usePalette = (): Palette =>
  useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
