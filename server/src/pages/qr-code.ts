import { qrSvg } from '@mendlane/domain';
import { html, type Html } from './html';

/** As wide as what holds it. */
export const qrCode = (value: string, label: string): Html =>
  html`<div role="img" aria-label="${label}">${{ markup: qrSvg(value) }}</div>`;
