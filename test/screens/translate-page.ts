import type { Page } from '@playwright/test';
import { wordsIn } from '../support/words';

const SLOT = /\{\{(\w+).*?\}\}/g;

const flatten = (words: object, path = ''): [string, string][] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value as object, `${path}${key}.`),
  );

const escaped = (text: string) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** The app's words, and the server's for the public pages. */
async function allWordsIn(language: string) {
  const { server } = await import(`../../domain/locales/${language}/server.ts`);
  return flatten({ app: await wordsIn(language), server });
}

/** The English sentences, those with most words of their own first. */
const SENTENCES = (await allWordsIn('en'))
  .map(([key, text]) => {
    const fixed = text.split(/\{\{.*?\}\}/);
    const pattern = new RegExp(`^${fixed.map(escaped).join('(.+)')}$`);
    const slots = [...text.matchAll(SLOT)].map(([, name]) => name);
    return { key, pattern, slots, start: fixed[0] ?? '', own: fixed.join('') };
  })
  .filter(({ own }) => /[a-z]/i.test(own))
  .sort((a, b) => b.own.length - a.own.length);

const WORDS = { de: new Map(await allWordsIn('de')), ja: new Map(await allWordsIn('ja')) };

const fitted = new Map<string, typeof SENTENCES>();

/** The sentences that a text may be. Each text comes again for every sheet and language. */
function sentencesFitting(text: string) {
  const fitting =
    fitted.get(text) ??
    SENTENCES.filter(({ start, pattern }) => text.startsWith(start) && pattern.test(text));
  fitted.set(text, fitting);
  return fitting;
}

/** Where several keys have the same English, the longest translation stands for all. */
function translate(text: string, words: Map<string, string>, source: string) {
  const fitting = sentencesFitting(text).filter(({ key }) => key.startsWith(source));
  const [to] = fitting
    .filter(({ own }) => own === fitting[0]?.own)
    .flatMap(({ key, pattern, slots }) => {
      const sentence = words.get(key) ?? words.get(key.replace(/_one$/, '_other'));
      return (
        sentence?.replace(
          SLOT,
          (slot, name: string) => pattern.exec(text)?.[slots.indexOf(name) + 1] ?? slot,
        ) ?? []
      );
    })
    .sort((a, b) => b.length - a.length);
  // A suggested sentence is saved as someone's own text, which a card may cut short.
  const isTyped = fitting[0]?.key.endsWith('.sentence');
  return to && { to, isWhole: fitting[0]?.slots.length === 0 && !isTyped };
}

/**
 * Swaps the page's English for a translation, until the result is called. The app's own switch
 * would redraw the screen, and so close the sheet or passing state that is being looked at.
 */
export async function translatePage(
  page: Page,
  language: keyof typeof WORDS,
): Promise<() => Promise<void>> {
  const words = WORDS[language];
  const source = new URL(page.url()).pathname.startsWith('/app/') ? 'app' : 'server';
  const found = await page.evaluateHandle(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const nodes: Text[] = [];
    while (walker.nextNode()) nodes.push(walker.currentNode as Text);
    return nodes.map((node) => ({ node, was: node.data, became: node.data }));
  });
  // A reference ends its sentence from an element of its own.
  const english = await found.evaluate((texts) =>
    texts.map(({ node, was }) => ({
      text: was,
      reference: /^ML-\w{4}-\w\w$/.exec(node.nextSibling?.textContent ?? '')?.[0] ?? '',
    })),
  );
  const swaps = english.map(({ text, reference }) => {
    const swap = translate(source === 'app' ? text + reference : text.trim(), words, source);
    return swap && { ...swap, to: swap.to.replace(reference, '') };
  });
  await found.evaluate(
    (texts, { swaps, lang }) => {
      document.documentElement.lang = lang;
      texts.forEach((text, at) => {
        if (!swaps[at] || text.node.data !== text.was) return;
        text.node.data = text.became = swaps[at].to;
        text.node.parentElement?.toggleAttribute('data-must-show-whole', swaps[at].isWhole);
      });
    },
    { swaps, lang: language },
  );
  return () =>
    found.evaluate((texts) => {
      document.documentElement.lang = 'en';
      for (const { node, was, became } of texts) {
        if (node.data === became) node.data = was;
        node.parentElement?.removeAttribute('data-must-show-whole');
      }
    });
}
