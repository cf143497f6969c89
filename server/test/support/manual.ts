import { readFileSync } from 'node:fs';
import { assert } from 'vitest';
import { inRoot } from '../../../scripts/paths';

const OPERATING = readFileSync(inRoot('docs/operating.md'), 'utf8');
const ADMIN = readFileSync(inRoot('docs/admin.md'), 'utf8');

/** The two pages' code blocks, each known by the comment that opens it. */
export const BLOCKS = [...(OPERATING + ADMIN).matchAll(/^```(\w+)\n(.*?)^```/gms)].map(
  ([, language, code]) => ({ language, code, title: /^(?:--|#) (.*)/.exec(code)?.[1] }),
);

export function printed(title: string): string {
  const block = BLOCKS.find((each) => each.title === title);
  assert(block, `The manual has no block "${title}"`);
  return block.code;
}

/** The cells of the table under a heading, without its header or code marks. */
export function tableUnder(heading: string): string[][] {
  const section = OPERATING.split(/^## /m).find((each) => each.startsWith(`${heading}\n`));
  const rows = section?.match(/(?<=^\|).*(?=\|$)/gm);
  assert(rows, `docs/operating.md has no table under "${heading}"`);
  return rows.slice(2).map((row) => row.split('|').map((cell) => cell.replaceAll('`', '').trim()));
}
