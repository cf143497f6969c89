import { wordPdf } from '../features/records/pdf/documents';
import type { PdfTask } from '../features/records/pdf/send';
import { translator } from '../i18n';
import { renderPdf } from '../pdf/render';
import { openTypst, type Typst } from '../pdf/typst';

let typst: Typst | undefined;

export default ({ source, language, fontsDir, now }: PdfTask): Uint8Array => {
  const t = translator(language);
  return renderPdf(t, wordPdf(t, source), (typst ??= openTypst(fontsDir)), now);
};
