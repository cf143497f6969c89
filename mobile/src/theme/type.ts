/** In points, at the system's usual text size. */
export const TYPE_SCALE = {
  display: { size: 30, line: 36, tracking: -0.8 },
  title: { size: 26, line: 32, tracking: -0.6 },
  heading: { size: 21, line: 28, tracking: -0.4 },
  lead: { size: 16, line: 24 },
  body: { size: 15, line: 22 },
  label: { size: 14, line: 20 },
  meta: { size: 13, line: 18 },
  caption: { size: 12, line: 16 },
};

/** How many times its size text or an icon may grow with the system's setting. */
export const GROWTH = { full: 2, slight: 1.3, none: 1 };

/** In a browser, this unit follows the reader's font size. */
export const rem = (points: number): string => `${points / 16}rem`;

/** As `rem`, but it stops at so many times its size. */
export const cappedRem = (points: number, times: number): string =>
  `min(${rem(points)}, ${points * times}px)`;
