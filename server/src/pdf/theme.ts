import type { FontName } from './font-files';

export const COLORS = {
  ink: '#111827',
  muted: '#5b6472',
  brand: '#2563eb',
  link: '#1d4ed8',
  rule: '#dde1e7',
  panel: '#eff6ff',
};

export const MARGINS = { side: 52, top: 42, bottom: 82 };

/** Small enough that a row of photos is never split between pages. */
export const PHOTO_SIDE = 80;

export interface Style {
  font: FontName;
  size: number;
  leading: number;
  color: string;
}

export const STYLES = {
  wordmark: { font: 'display', size: 17, leading: 28, color: COLORS.ink },
  kind: { font: 'display', size: 13, leading: 28, color: COLORS.link },
  title: { font: 'bold', size: 22, leading: 29, color: COLORS.ink },
  heading: { font: 'display', size: 11.5, leading: 16, color: COLORS.link },
  figure: { font: 'bold', size: 11.5, leading: 16, color: COLORS.ink },
  strong: { font: 'bold', size: 9.25, leading: 13, color: COLORS.ink },
  body: { font: 'regular', size: 9.25, leading: 13, color: COLORS.ink },
  quiet: { font: 'regular', size: 9.25, leading: 13, color: COLORS.muted },
  caption: { font: 'regular', size: 7.75, leading: 11, color: COLORS.muted },
} satisfies Record<string, Style>;
