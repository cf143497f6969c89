// The browser's own elements, which spare the first screen a library.
export const Circle = 'circle';
export const G = 'g';
export const Rect = 'rect';
export const Svg = 'svg';
