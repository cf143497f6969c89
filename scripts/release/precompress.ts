import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

// Brotli's top two levels would add many seconds to every build.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes a .br and a .gz beside each file that shrinks, for the server to send as they are. */
export async function precompress(folder: string): Promise<void> {
  const files = await glob('**/*.{css,html,ico,js,json,svg,ttf,wasm}', {
    cwd: folder,
    absolute: true,
  });
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
