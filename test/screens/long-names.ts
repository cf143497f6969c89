import { LIMITS } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import type { World } from './world';

const fill = (text: string, length: number) => text.padEnd(length, ` ${text}`);

// Each holds a word too long for a phone's line.
const LONGEST = {
  person: fill('Maximiliana Wolfeschlegelsteinhausenbergerdorff', LIMITS.nameChars),
  shop: fill('Unterhaltungselektronikreparaturwerkstatt am Hauptbahnhof', LIMITS.nameChars),
  model: fill('Zenbook Pro Duo UX8402VV-P1021XS-OLED-CREATOR-EDITION', LIMITS.deviceFieldChars),
  address: fill('Unit 14, Llanfairpwllgwyngyllgogerychwyrndrobwll Road,', LIMITS.addressChars),
  email: `${'maximiliana.wolfeschlegelsteinhausen'.repeat(2).slice(0, 64)}@reparaturwerkstatt.example`,
};

const NAMES = `select * from (
  select name as text, 'person' as kind from users
  union select email, 'email' from users
  union select email, 'email' from invites
  union select customer->>'name', 'person' from repairs
  union select email, 'email' from contacts
  union select device->>'model', 'model' from repairs where walk_in
  union select name, 'shop' from shops
  union select address_text, 'address' from shops
  union select model, 'model' from devices
) names where text <> '' order by length(text) desc`;

/** Swaps each name in the page's text for the longest of its kind, until the result is called. */
export async function lengthenNames(page: Page, { stack }: World): Promise<() => Promise<void>> {
  const names = await stack.sql<{ text: string; kind: keyof typeof LONGEST }>(NAMES);
  const written = await page.evaluate(() => document.body.textContent);
  const changed = await page.evaluateHandle(
    (swaps) => {
      const originals = new Map<Text, string>();
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const node = walker.currentNode as Text;
        const long = swaps.reduce((text, [from, to]) => text.replaceAll(from, to), node.data);
        if (long === node.data) continue;
        originals.set(node, node.data);
        node.data = long;
      }
      return originals;
    },
    names
      .filter(({ text }) => written.includes(text))
      .map(({ text, kind }) => [text, LONGEST[kind]] as const),
  );
  return () =>
    changed.evaluate((originals) => originals.forEach((text, node) => (node.data = text)));
}
