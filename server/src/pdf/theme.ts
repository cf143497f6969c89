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

interface Style {
  font: 'display' | 'regular' | 'bold';
  size: number;
  leading: number;
  color: keyof typeof COLORS;
}

export const STYLES = {
  wordmark: { font: 'display', size: 17, leading: 28, color: 'ink' },
  kind: { font: 'display', size: 13, leading: 28, color: 'link' },
  title: { font: 'bold', size: 22, leading: 29, color: 'ink' },
  headline: { font: 'display', size: 15, leading: 20, color: 'ink' },
  heading: { font: 'display', size: 11.5, leading: 16, color: 'link' },
  figure: { font: 'bold', size: 11.5, leading: 16, color: 'ink' },
  strong: { font: 'bold', size: 9.25, leading: 13, color: 'ink' },
  body: { font: 'regular', size: 9.25, leading: 13, color: 'ink' },
  quiet: { font: 'regular', size: 9.25, leading: 13, color: 'muted' },
  caption: { font: 'regular', size: 7.75, leading: 11, color: 'muted' },
} satisfies Record<string, Style>;
