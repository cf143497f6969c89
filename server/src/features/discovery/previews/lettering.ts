import { LineBreaker } from 'linebreak';
import type { FontName } from '../../../pdf/font-files';
import type { Fonts } from '../../../pdf/fonts';

interface Lettering {
  font: FontName;
  size: number;
}

const LETTERS = /\P{M}\p{M}*/gu;
const ELLIPSIS = '…';

const lettersOf = (text: string): string[] => text.normalize().match(LETTERS) ?? [];

/** Text as SVG outlines, so that a picture needs no font of the machine's and holds no user's text. */
export function letterer(fonts: Fonts, { font: preferred, size }: Lettering) {
  const fontOf = (letter: string) =>
    fonts.choose(letter, preferred) ?? fonts.choose(letter, 'bold');

  /** A symbol that no font has is left out. */
  function outline(text: string) {
    let width = 0;
    let paths = '';
    for (const letter of lettersOf(text)) {
      const name = fontOf(letter);
      if (!name) continue;
      const font = fonts.get(name);
      const scale = size / font.unitsPerEm;
      for (const { path, advanceWidth } of font.layout(letter).glyphs) {
        paths += `<path transform="matrix(${scale} 0 0 ${-scale} ${width} 0)" d="${path.toSVG()}"/>`;
        width += advanceWidth * scale;
      }
    }
    return { width, paths };
  }
  const widthOf = (text: string) => outline(text.trim()).width;

  function wrap(text: string, width: number): string[] {
    const pieces = Array.from(new LineBreaker(text), ({ substring }) => substring).flatMap(
      (word) => (widthOf(word) > width ? lettersOf(word) : word),
    );
    const lines: string[] = [];
    let line = '';
    for (const piece of pieces) {
      if (line && widthOf(line + piece) > width) {
        lines.push(line);
        line = '';
      }
      line += piece;
    }
    return [...lines, line];
  }

  return {
    widthOf,
    canSpell: (text: string) =>
      /[\p{L}\p{N}]/u.test(text) &&
      lettersOf(text).every((letter) => !/\p{L}/u.test(letter) || fontOf(letter)),
    /** At most so many lines, the last of which is cut short if need be. */
    fit(text: string, width: number, most: number): string[] {
      const lines = wrap(text, width);
      if (lines.length <= most) return lines;
      const [last = ''] = wrap(lines.slice(most - 1).join(''), width - widthOf(ELLIPSIS));
      return [...lines.slice(0, most - 1), last.trim() + ELLIPSIS];
    },
    draw: (text: string, x: number, baseline: number, color: string) =>
      `<g fill="${color}" transform="translate(${x} ${baseline})">${outline(text.trim()).paths}</g>`,
  };
}
