import type { Page } from '@playwright/test';
import { settleInPage } from './settle';

function spillsInPage() {
  function spills(text: Element) {
    const { left, right, width } = text.getBoundingClientRect();
    for (let inner = text; width > 0 && inner.parentElement; inner = inner.parentElement) {
      const { position, marginLeft, marginRight } = getComputedStyle(inner);
      const scrolls = getComputedStyle(inner.parentElement).overflowX === 'auto';
      if (scrolls || position === 'absolute') return false;
      const leeway = 1 - Math.min(0, parseFloat(marginLeft), parseFloat(marginRight));
      const box = inner.parentElement.getBoundingClientRect();
      if (box.width > 0 && (left < box.left - leeway || right > box.right + leeway)) return true;
      if (leeway > 1) return false;
    }
    return false;
  }
  const isCut = (text: Element) =>
    text.hasAttribute('data-must-show-whole') &&
    getComputedStyle(text).overflowX !== 'visible' &&
    text.clientWidth > 1 &&
    (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4);
  // A public page has plain elements, whose text runs out of them.
  if (!document.getElementById('root')) {
    return Array.from(document.querySelectorAll('h1, h2, h3, p, li, a, button'))
      .filter((text) => spills(text) || text.scrollWidth > text.clientWidth + 1)
      .map(({ textContent }) => textContent);
  }
  const front = document.querySelector('[role=dialog]') ?? document.body;
  return Array.from(front.querySelectorAll('[dir=auto]'))
    .filter((text) => spills(text) || isCut(text))
    .map(({ textContent }) => textContent);
}

/**
 * The texts that reach past the side of a box that holds them, and translations cut short, once
 * the page has settled. A second call to the page would cost as much as the search.
 */
export const findSpills = (page: Page): Promise<string[]> =>
  page.evaluate(`(${settleInPage})().then(${spillsInPage})`);
