import type { TFunction } from 'i18next';
import { MARK_SVG } from '../mark-svg';
import { html, type Html } from './html';
import { STYLES } from './styles';

export interface Page {
  /** A small line above the heading. */
  eyebrow?: string;
  heading: string;
  /** A small line under the heading. */
  subheading?: string;
  /** At the foot of the hero, side by side. */
  figures?: { value: string; label: string }[];
  /** Opposite the wordmark. */
  badge?: Html;
  /** Blocks with the classes in styles.ts, which are stacked under the heading. */
  content: Html;
}

const MARK: Html = { markup: MARK_SVG };

// Exactly these bytes, since the content policy names their hash.
const STYLE: Html = { markup: `<style>${STYLES}</style>` };

const figure = ({ value, label }: Record<'value' | 'label', string>) =>
  html`<p class="meta"><b>${value}</b> ${label}</p>`;

export const framed = (
  t: TFunction,
  { eyebrow, heading, subheading, figures = [], badge, content }: Page,
): string =>
  html`<!doctype html>
    <html lang="${t('language')}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${t('page.title', { heading })}</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(MARK_SVG)}" />
        ${STYLE}
      </head>
      <body>
        <header><p>${MARK} Mendlane ${badge}</p></header>
        <main>
          <div class="hero">
            ${eyebrow && html`<p class="meta">${eyebrow}</p>`}
            <h1 dir="auto">${heading}</h1>
            ${subheading && html`<p class="meta">${subheading}</p>`}
            ${figures.length > 0 && html`<div class="figures">${figures.map(figure)}</div>`}
          </div>
          ${content}
        </main>
      </body>
    </html>`.markup;
