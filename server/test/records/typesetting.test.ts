import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FONT_PACKAGES } from '../../../scripts/paths';
import { translator } from '../../src/i18n';
import type { PdfContent } from '../../src/pdf/content';
import { FONT_FILES } from '../../src/pdf/font-files';
import { openFonts } from '../../src/pdf/fonts';
import { paperSizeIn } from '../../src/pdf/paper-size';
import { renderPdf } from '../../src/pdf/render';
import { MARGINS } from '../../src/pdf/theme';
import { readPdf } from '../support/pdf';

const allFonts = openFonts(FONT_PACKAGES);

async function print(words: string, fonts = allFonts) {
  const content: PdfContent = {
    kind: 'Sample',
    label: 'A',
    size: 'A4',
    smallPrint: 'End.',
    sections: [
      {
        heading: 'Body',
        rows: [{ cells: [{ texts: [['body', words]] }, { texts: [['strong', words]] }] }],
      },
    ],
  };
  return readPdf(await renderPdf(translator(), content, fonts, new Date(0)));
}

test.each([
  'Zoë’s office, Łódź, Nguyễn, İzmir, ₹ € £',
  'Η οθόνη τρεμοπαίζει',
  'Экран мерцает, ґанок',
  '屏幕闪烁，螢幕閃爍',
  '画面がちらつく、バッテリー交換',
  '화면이 깜박입니다',
  'iPhone 屏幕 화면 экран → ✓',
])('“%s” prints as written', async (words) => {
  const { text } = await print(words);
  expect(text).toContain(`${words} ${words}`);
  expect(text).not.toContain('cannot print');
});

test.each(['شاشة', 'מסך', 'स्क्रीन', 'จอ', '👍'])(
  '“%s” leaves a placeholder and a note',
  async (words) => {
    const { text } = await print(`before ${words} after`);
    expect(text).toMatch(/before \ufffd+ after/);
    expect(text).toContain('\ufffd stands for a character that this document cannot print');
  },
);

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

test('the large fonts are not read for a text that has no use for them', async ({
  onTestFinished,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'mendlane-fonts-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const file of [FONT_FILES.display, FONT_FILES.regular, FONT_FILES.bold]) {
    await cp(join(FONT_PACKAGES, file), join(folder, file));
  }
  expect((await print('Zoë Экран מסך 👍', openFonts(folder))).text).toContain('Zoë Экран');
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
