import { dirname, join } from 'node:path';
import { NodeCompiler, type NodeTypstDocument } from '@myriaddreamin/typst-ts-node-compiler';
import { getUnixTime } from 'date-fns/getUnixTime';
import { FONT_FILES } from './font-files';
import { THEME } from './templates/parts';

export interface TypstJob {
  template: string;
  data: object;
  /** Pictures, by the names that `data` has for them. */
  files?: Map<string, Uint8Array>;
}

export type Typst = ReturnType<typeof openTypst>;

/** Typst reads a font when a text first needs it. */
export function openTypst(fontsDir: string) {
  const fontPaths = FONT_FILES.map((file) => join(fontsDir, dirname(file)));
  const compiler = NodeCompiler.create({ workspace: fontsDir, fontArgs: [{ fontPaths }] });

  function compile<Output>(
    { template, data, files }: TypstJob,
    write: (document: NodeTypstDocument) => Output,
  ) {
    try {
      for (const [name, bytes] of files ?? [])
        compiler.mapShadow(join(fontsDir, name), Buffer.from(bytes));
      const inputs = { theme: JSON.stringify(THEME), data: JSON.stringify(data) };
      const compiled = compiler.compile({ mainFileContent: template, inputs });
      const { result } = compiled;
      if (!result) throw new Error(JSON.stringify(compiled.takeError()?.shortDiagnostics));
      return write(result);
    } finally {
      compiler.resetShadow();
      compiler.evictCache(0);
    }
  }

  return {
    pdf: (job: TypstJob, now: Date): Buffer =>
      compile(job, (document) => compiler.pdf(document, { creationTimestamp: getUnixTime(now) })),
    svg: (job: TypstJob): string => compile(job, (document) => compiler.plainSvg(document)),
  };
}
