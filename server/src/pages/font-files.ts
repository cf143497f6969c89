/** By weight, within the fonts folder. */
export const PAGE_FONTS = {
  500: 'plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf',
  800: 'plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf',
};

export const fontPath = (weight: string): string => `/fonts/plus-jakarta-sans-${weight}.ttf`;
