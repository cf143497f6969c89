import { LineBreaker } from 'linebreak';
import type { Text } from './content';
import type { FontName } from './font-files';
import type { Fonts } from './fonts';
import { STYLES, type Style } from './theme';

export const PLACEHOLDER = '\ufffd';

const LETTERS = /\P{M}\p{M}*|\p{M}+/gu;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\n]/gu;
const SPACES = /\s/g;
// Half the height of a capital, by which a line is centred in its leading.
const HALF_CAPITAL = 0.36;

interface Run {
  font: FontName;
  text: string;
}

export interface Line {
  style: Style;
  runs: Run[];
}

function append(runs: Run[], { font, text }: Run) {
  const last = runs.at(-1);
  if (last?.font === font) last.text += text;
  else runs.push({ font, text });
}

/** Breaks and draws text that mixes fonts, for which PDFKit has no fallback of its own. */
export class Typesetter {
  usedPlaceholder = false;
  private readonly measured = new Map<string, { runs: Run[]; width: number }>();

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: Fonts,
  ) {}

  wrap([styleName, words]: Text, width: number): Line[] {
    if (!words) return [];
    const style = STYLES[styleName];
    const lines: Line[] = [];
    let runs: Run[] = [];
    let used = 0;

    const endLine = () => {
      lines.push({ style, runs });
      runs = [];
      used = 0;
    };
    const add = (piece: string) => {
      const word = this.measure(piece, style);
      // Spaces at the end of a line take no room.
      const needed = word.width - this.measure(piece.slice(piece.trimEnd().length), style).width;
      const letters = needed > width ? (piece.match(LETTERS) ?? []) : [];
      if (letters.length > 1) {
        letters.forEach(add);
        return;
      }
      if (needed > 0 && used > 0 && used + needed > width) endLine();
      used += word.width;
      for (const run of word.runs) append(runs, run);
    };

    for (const { substring, required } of new LineBreaker(words)) {
      add(substring.replace(INVISIBLE, '').replace(SPACES, ' '));
      if (required) endLine();
    }
    if (runs.length > 0) endLine();
    return lines;
  }

  /** `edge` is where the line starts or, aligned right, where it ends. */
  draw(line: Line, edge: number, top: number, align?: 'right'): void {
    const { style, runs } = line;
    const baseline = top + style.leading / 2 + style.size * HALF_CAPITAL;
    let x = align ? edge - this.widthOf(line) : edge;
    this.pdf.fillColor(style.color);
    for (const { font, text } of runs) {
      this.pen(font, style).text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
      x = this.pdf.x;
    }
  }

  private pen(font: FontName, { size }: Style) {
    // PDFKit takes a parsed font, though its types omit that. Parsing is most of a PDF's cost.
    return this.pdf.font(this.fonts.get(font) as unknown as Buffer, size);
  }

  private widthOf({ style, runs }: Line) {
    return runs.reduce((sum, { font, text }) => sum + this.pen(font, style).widthOfString(text), 0);
  }

  private measure(text: string, style: Style) {
    const key = `${style.font} ${style.size} ${text}`;
    let word = this.measured.get(key);
    if (!word) {
      const runs = this.runsOf(text, style);
      word = { runs, width: this.widthOf({ style, runs }) };
      this.measured.set(key, word);
    }
    return word;
  }

  private runsOf(text: string, style: Style) {
    const runs: Run[] = [];
    for (const letter of text.match(LETTERS) ?? []) {
      const font = this.fonts.choose(letter, style.font);
      if (!font) this.usedPlaceholder = true;
      append(runs, font ? { font, text: letter } : { font: 'regular', text: PLACEHOLDER });
    }
    return runs;
  }
}
