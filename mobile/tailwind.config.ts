// @ts-expect-error The preset's declaration file is empty.
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { PALETTES, type Palette } from './src/theme/palette';

const colorNames = Object.keys(PALETTES.light);

const variablesOf = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]));

const jakarta = (weight: string) => [`PlusJakartaSans_${weight}`, 'system-ui', 'sans-serif'];

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewind as Config],
  // Components build these class names from a token's name.
  safelist: colorNames.flatMap((name) => [`bg-${name}`, `text-${name}`, `border-${name}`]),
  // Android picks a font by family, so font-bold and the like name a family, not a weight.
  corePlugins: { fontWeight: false },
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
    fontSize: {
      display: ['1.875rem', { lineHeight: '2.25rem', letterSpacing: '-0.8px' }],
      title: ['1.625rem', { lineHeight: '2rem', letterSpacing: '-0.6px' }],
      heading: ['1.3125rem', { lineHeight: '1.75rem', letterSpacing: '-0.4px' }],
      lead: ['1rem', '1.5rem'],
      body: ['0.9375rem', '1.375rem'],
      label: ['0.875rem', '1.25rem'],
      meta: ['0.8125rem', '1.125rem'],
      caption: ['0.75rem', '1rem'],
    },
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
