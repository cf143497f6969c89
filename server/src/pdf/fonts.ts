import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS } from '@mendlane/domain';
import { create, type Font } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { FONT_FILES, type FontName } from './font-files';

const IDLE_MS = 5 * MINUTE_MS;

const ALPHABETS = /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

/** What each font is tried for, so that none is read for a script that it lacks. */
const SCRIPTS: Record<FontName, RegExp> = {
  display: ALPHABETS,
  regular: ALPHABETS,
  bold: ALPHABETS,
  han: /^(?!\p{EPres})[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Bopomofo}\p{sc=Common}\p{sc=Latin}]/u,
  hangul: /^[\p{sc=Hangul}\p{sc=Han}]/u,
};

export type Fonts = ReturnType<typeof openFonts>;

/** A font is read when a text first needs it, and let go once it has lain idle. */
export function openFonts(folder: string) {
  const loaded = new LRUCache<FontName, Font>({
    ttl: IDLE_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    memoMethod: (name) => create(readFileSync(join(folder, FONT_FILES[name]))) as Font,
  });

  const draws = (name: FontName, letter: string) =>
    SCRIPTS[name].test(letter) &&
    Array.from(letter).every((part) =>
      loaded.memo(name).hasGlyphForCodePoint(part.codePointAt(0) ?? 0),
    );

  return {
    get: (name: FontName): Font => loaded.memo(name),
    /** The first font that has a letter with all its accents. */
    choose: (letter: string, preferred: FontName): FontName | undefined =>
      ([preferred, 'han', 'hangul'] as const).find((name) => draws(name, letter)),
  };
}
