import { translator } from '../i18n';
import type { PdfContent } from '../pdf/content';
import { openFonts, type Fonts } from '../pdf/fonts';
import { renderPdf } from '../pdf/render';

interface PdfTask {
  content: PdfContent;
  language: string;
  fontsDir: string;
  now: Date;
}

let fonts: Fonts | undefined;

export default ({ content, language, fontsDir, now }: PdfTask): Promise<Uint8Array> =>
  renderPdf(translator(language), content, (fonts ??= openFonts(fontsDir)), now);
