export const PAGE_FONT_WEIGHTS = [500, 800];

/** Latin letters alone, at 12 kB a weight. Other scripts take the system's typeface. */
export const fontModule = (weight: number): string =>
  `@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-${weight}-normal.woff2`;

export const fontPath = (weight: number): string => `/fonts/plus-jakarta-sans-${weight}.woff2`;
