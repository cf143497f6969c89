import type { TFunction } from 'i18next';
import type { Page } from '../../../pages/frame';
import { html } from '../../../pages/html';

export function unsubscribePage(
  t: TFunction,
  state: 'on' | 'off' | 'unknown',
  /** For a walk-in's contact, who hears only from that shop and has no Profile. */
  shop?: string,
): Page {
  const forContact = shop !== undefined;
  const { heading, body, note } = t(
    forContact && state !== 'unknown' ? `contactUnsubscribe.${state}` : `unsubscribe.${state}`,
    { shop, returnObjects: true },
  );
  const form = html`<form method="post">
    <button class="button" name="List-Unsubscribe" value="One-Click">
      ${t('unsubscribe.action')}
    </button>
  </form>`;
  return {
    eyebrow: t('unsubscribe.eyebrow'),
    heading,
    content: html`<section class="card">
        <p>${body}</p>
        <p class="meta">${note}</p>
      </section>
      ${state === 'on' && form}
      ${!forContact && html`<a class="button secondary" href="/app/profile">${t('unsubscribe.profile')}</a>`}`,
  };
}
