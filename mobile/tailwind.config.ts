// @ts-expect-error The preset's declaration file is empty.
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';
import { PALETTES, type Palette } from './src/theme/palette';
import { rem, TYPE_SCALE } from './src/theme/type';

const colorNames = Object.keys(PALETTES.light);

const variablesOf = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]));

const jakarta = (weight: string) => [`PlusJakartaSans_${weight}`, 'system-ui', 'sans-serif'];

const fontSize = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([name, step]): [string, [string, object]] => [
    name,
    [
      rem(step.size),
      {
        lineHeight: rem(step.line),
        ...('tracking' in step && { letterSpacing: `${step.tracking}px` }),
      },
    ],
  ]),
);

// In pixels, so that a browser's large text grows alone, as a phone's does.
const spacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing).map((step) => [
    step,
    step === 'px' ? '1px' : `${4 * Number(step)}px`,
  ]),
);

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewind as Config],
  // Components build these class names from a token's name.
  safelist: [
    ...colorNames.flatMap((name) => [`bg-${name}`, `text-${name}`, `border-${name}`]),
    ...Object.keys(fontSize).map((name) => `text-${name}`),
  ],
  corePlugins: {
    // Android picks a font by family, so font-bold and the like name a family, not a weight.
    fontWeight: false,
    // Used or not, these set some fifty variables on every element in a browser.
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    transform: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
      // Tailwind's reset gives this name to a browser's placeholders.
      gray: { 400: 'var(--color-muted)' },
      'hero-light': '#ffffff2e',
      'hero-sheen': '#ffffff14',
      'hero-shade': '#0b1f4d47',
    },
    fontSize,
    spacing,
    extend: {
      fontFamily: {
        regular: jakarta('400Regular'),
        semibold: jakarta('600SemiBold'),
        bold: jakarta('700Bold'),
        extrabold: jakarta('800ExtraBold'),
      },
      borderRadius: { tile: '12px', control: '14px', card: '16px', hero: '20px', sheet: '28px' },
      maxWidth: { column: '640px' },
    },
  },
  plugins: [
    plugin((api) => {
      api.addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      });
    }),
  ],
} satisfies Config;
