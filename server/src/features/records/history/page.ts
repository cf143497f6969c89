import { LIMITS, type DeviceHistory, type WordedEntry } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { formatDate } from '../../../format';
import type { Page } from '../../../pages/frame';
import { html } from '../../../pages/html';
import type { SerialVerdict } from './facts';
import { historyWords } from './wording';

const icon = (size: number, path: string) =>
  html`<svg aria-hidden="true" width="${size}" height="${size}" viewBox="0 0 16 16">
    <path fill="currentColor" fill-rule="evenodd" d="${path}" />
  </svg>`;

const LOCK = icon(
  12,
  'M4 7V5a4 4 0 0 1 8 0v2q2 0 2 2v5q0 2-2 2H4q-2 0-2-2V9q0-2 2-2m2 0h4V5a2 2 0 0 0-4 0z',
);
const SHIELD = icon(
  12,
  'M8 0l7 2.5Q15 13 8 16 1 13 1 2.5zm3 4.7L7.2 8.6 5.4 7l-1 1.2L7.3 11 12 5.8z',
);
const BARCODE = icon(
  18,
  'M0 3h2v10H0zm3 0h1v10H3zm3 0h2v10H6zm3 0h1v10H9zm3 0h1v10h-1zm2 0h2v10h-2z',
);

const TONES = { blank: 'amber', read: 'emerald', typed: 'amber', earlier: 'amber', other: 'rose' };

export type CheckResult = Record<'tone' | 'title' | 'text', string>;

export const checkResult = (t: TFunction, verdict: SerialVerdict | 'blank'): CheckResult => ({
  tone: TONES[verdict],
  ...t(`historyPage.check.${verdict}`, { returnObjects: true }),
});

/** A POST, so that what is typed is in no address. Nor is it written back into the page. */
const checkForm = (t: TFunction) =>
  html`<form method="post" class="row">
    <label class="field">
      ${BARCODE}
      <input
        name="serial"
        required
        maxlength="${LIMITS.deviceFieldChars}"
        aria-label="${t('historyPage.check.label')}"
        placeholder="${t('historyPage.check.label')}"
        autocomplete="off"
        autocapitalize="characters"
        spellcheck="false"
      />
    </label>
    <button class="button secondary">${t('historyPage.check.action')}</button>
  </form>`;

const resultNotice = ({ tone, title, text }: CheckResult) =>
  html`<p role="alert" class="notice ${tone}"><b>${title}</b> ${text}</p>`;

const typed = (text: string) => html`<p class="typed" dir="auto">${text}</p>`;

function entryCard({ title, byShop, source, facts, summary, notes, tags, marks }: WordedEntry) {
  const pills = tags.map(({ label, tone }) => html`<span class="pill ${tone}">${label}</span>`);
  return html`<article class="card">
    <div class="row">
      <h3>${title}</h3>
      <span class="pill ${byShop ? 'emerald' : 'amber'}">${byShop && SHIELD}${source}</span>
    </div>
    <p class="meta">${facts.map((fact, index) => html`${index > 0 && ' · '}<bdi>${fact}</bdi>`)}</p>
    ${summary && typed(summary)}
    ${notes.map(
      ({ label, text }) =>
        html`<div>
          <p class="meta">${label}</p>
          ${typed(text)}
        </div>`,
    )}
    ${pills.length > 0 && html`<p class="row">${pills}</p>`}
    ${marks.map((mark) => html`<p class="notice amber">${mark}</p>`)}
  </article>`;
}

export function historyPage(
  t: TFunction,
  history: DeviceHistory,
  { lastDay, timezone }: { lastDay: string; timezone: string },
  result?: CheckResult,
): Page {
  const { entries, smallPrint, ...hero } = historyWords(t, history, timezone);
  const empty = html`<p class="card">${t('deviceHistory.empty')}</p>`;
  return {
    ...hero,
    badge: html`<span class="pill emerald">${LOCK}${t('historyPage.readOnly')}</span>`,
    content: html`${history.serialEnding && checkForm(t)} ${result && resultNotice(result)}
      <h2>${t('deviceHistory.repairs')}</h2>
      ${entries.length > 0 ? entries.map(entryCard) : empty}
      <p class="meta">${smallPrint}</p>
      <p class="meta">${t('historyPage.expires', { date: formatDate(t, lastDay, timezone) })}</p>`,
  };
}

/** The same whether it expired, was revoked or never was, so it tells nothing of the owner. */
export const endedPage = (t: TFunction): Page => ({
  eyebrow: t('deviceHistory.title'),
  heading: t('historyPage.ended.heading'),
  content: html`<section class="card">
    <p>${t('historyPage.ended.body', { days: LIMITS.shareDays })}</p>
    <p class="meta">${t('historyPage.ended.note')}</p>
  </section>`,
});
