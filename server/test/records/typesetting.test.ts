import { LIMITS } from '@mendlane/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FONT_PACKAGES } from '../../../scripts/paths';
import { translator } from '../../src/i18n';
import type { PdfContent } from '../../src/pdf/content';
import { paperSizeIn } from '../../src/pdf/paper-size';
import { renderPdf } from '../../src/pdf/render';
import { MARGINS } from '../../src/pdf/theme';
import { openTypst } from '../../src/pdf/typst';
import { readPdf } from '../support/pdf';

// PDF.js calls this to hand over a font, and Node 20 lacks it.
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

const typst = openTypst(FONT_PACKAGES);

async function print(words: string, timezone = 'UTC') {
  const content: PdfContent = {
    kind: 'Sample',
    label: 'A',
    size: 'A4',
    timezone,
    smallPrint: 'End.',
    sections: [
      {
        heading: 'Body',
        rows: [{ cells: [{ texts: [['body', words]] }, { texts: [['strong', words]] }] }],
      },
    ],
  };
  const bytes = renderPdf(translator(), content, typst, new Date(0));
  const fonts = bytes.toString('latin1').match(/(?<=\/FontName ?\/[A-Z]{6}\+)\w+/g);
  return { ...(await readPdf(bytes)), fonts };
}

/** The first column's glyphs, as they are drawn. */
async function glyphsOf(words: string) {
  const { argsArray } = await (await (await print(`${words}\n|`)).pdf.getPage(1)).getOperatorList();
  const glyphs = argsArray.flat(2).filter((glyph) => glyph?.fontChar);
  const at = (letter: string) => glyphs.findIndex(({ unicode }) => unicode === letter);
  return glyphs.slice(at('y') + 1, at('|'));
}

test.each([
  'Zoë’s office, Łódź, Nguyễn, İzmir, ₹ € £',
  'Η οθόνη τρεμοπαίζει',
  'Экран мерцает, ґанок',
  '屏幕闪烁，螢幕閃爍',
  '画面がちらつく、バッテリー交換',
  '화면이 깜박입니다',
  'iPhone 屏幕 화면 экран → ✓ 👍',
  'الشاشة',
  'המסך',
  'จอแตก',
  'बटन',
  '#panic("no") *bold* $x$ \\ "quoted" -- <a> @b // c ] `d` {page}',
])('“%s” prints and is copied as written', async (words) => {
  const { text } = await print(words);
  expect(text).toContain(`${words} ${words}`);
  expect(text).not.toContain('cannot print');
});

test.each('hy ka am th lo km my hi bn pa gu or ta te kn ml si ur fa'.split(' '))(
  'the script of “%s” has a glyph for each letter of its months',
  async (language) => {
    const months = Array.from({ length: 12 }, (_, month) =>
      new Date(2027, month, 15).toLocaleString(language, { month: 'long' }),
    );
    const glyphs = await glyphsOf(months.join(' '));
    expect(glyphs.length).toBeGreaterThan(40);
    expect(glyphs.map((glyph) => glyph.originalCharCode)).not.toContain(0);
    expect(glyphs.map((glyph) => glyph.unicode)).not.toContain('\ufffd');
  },
);

test('a paragraph runs the way of its first letter', async () => {
  async function fromLeft(words: string) {
    const { items } = await (await (await print(words)).pdf.getPage(1)).getTextContent();
    const left = (word: string) => items.find(({ str }) => str === word).transform[4];
    return words.split(' ').sort((one, other) => left(one) - left(other));
  }
  const [screen, broken] = ['מסך', 'שבור'];
  expect(await fromLeft(`${screen} iPad ${broken}`)).toEqual([broken, 'iPad', screen]);
  expect(await fromLeft(`iPad ${screen} ${broken}`)).toEqual(['iPad', broken, screen]);
});

test('letters are shaped: Arabic joins, and Devanagari forms conjuncts', async () => {
  const forms = (await glyphsOf('ههه ه')).filter(({ unicode }) => unicode === 'ه');
  expect(new Set(forms.map((glyph) => glyph.originalCharCode)).size).toBe(4);
  expect(await glyphsOf('क्ष')).toMatchObject([{ unicode: 'क्ष' }]);
});

test('no Arabic glyph stands for two letters, which would be copied backwards', async () => {
  const words = 'الإصلاح لا الآن الله';
  const drawn = (await glyphsOf(words)).map(({ unicode }) => unicode);
  expect(drawn.reverse()).toEqual(words.split(''));
});

test.each([
  ['直す', 'Asia/Shanghai', 'NotoSansJP'],
  ['直 화면', 'UTC', 'NotoSansKR'],
  ['直', 'UTC', 'NotoSansSC'],
  ['直', 'Asia/Tokyo', 'NotoSansJP'],
  ['直', 'Asia/Taipei', 'NotoSansTC'],
  ['直子\nバッテリー', 'Europe/Berlin', 'NotoSansJP'],
])('“%s” from a shop in %s takes the forms of %s', async (words, zone, font) => {
  const { fonts } = await print(words, zone);
  expect(new Set(fonts.filter((name) => /(SC|TC|JP|KR)$/.test(name)))).toEqual(new Set([font]));
});

test('a script with no font leaves a placeholder and a note', async () => {
  const { text } = await print('before བོད after');
  expect(text).toMatch(/before \ufffd+ after/);
  expect(text).toContain('\ufffd stands for a character that this document cannot print');
});

test.each([
  ['words', 'qzq ', 3000],
  ['one unbroken word', 'q', 9000],
  ['lines', 'q\n', 200],
  ['Chinese', '屏', 3000],
])('a long text of %s flows over pages, whole and within the margins', async (_, unit, times) => {
  const words = unit.repeat(times);
  const { pdf, pages, text, width } = await print(words);
  expect(pages.length).toBeGreaterThan(2);
  expect(text.match(/[qz屏]/g)).toHaveLength(2 * words.replace(/\s/g, '').length);

  const { items } = await (await pdf.getPage(2)).getTextContent();
  for (const item of items.filter((item) => 'str' in item && /[q屏]/.test(item.str))) {
    expect(item.transform[4] + item.width).toBeLessThan(width - MARGINS.side + 1);
    expect(item.transform[5]).toBeGreaterThan(MARGINS.bottom);
  }
});

test('too many lines are run together, and none is lost', async () => {
  const { pages, text } = await print('q\n'.repeat(LIMITS.pdfLines));
  expect(text.match(/q/g)).toHaveLength(2 * LIMITS.pdfLines);
  expect(pages.length).toBeLessThan(10);
});

test('any text at all can be set', async () => {
  const accented = fc.string({
    unit: fc.constantFrom(...'aяω屏 \u0301\u0323\u0489\u200d\u202e\t\n'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', size: 'large' }),
      accented,
      async (any, marks) => {
        expect((await print(marks + any)).text).toContain('End.');
      },
    ),
    { seed: 4, numRuns: 15 },
  );
});

test.each([
  ['America/New_York', 'LETTER'],
  ['America/Indiana/Indianapolis', 'LETTER'],
  ['America/Toronto', 'LETTER'],
  ['America/Sao_Paulo', 'A4'],
  ['Europe/London', 'A4'],
])('paper in %s is %s', (zone, size) => {
  expect(paperSizeIn(zone)).toBe(size);
});
