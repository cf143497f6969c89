import { wordPdf } from '../features/records/pdf/documents';
import type { PdfTask } from '../features/records/pdf/send';
import { translator } from '../i18n';
import { openFonts, type Fonts } from '../pdf/fonts';
import { renderPdf } from '../pdf/render';

let fonts: Fonts | undefined;

export default ({ source, fontsDir, now }: PdfTask): Promise<Uint8Array> => {
  const t = translator();
  return renderPdf(t, wordPdf(t, source), (fonts ??= openFonts(fontsDir)), now);
};
