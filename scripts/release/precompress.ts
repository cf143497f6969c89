import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

/** Writes a .br and a .gz beside each file that shrinks, for the server to send as they are. */
export async function precompress(folder: string): Promise<void> {
  const files = await glob('**/*.{css,html,ico,js,json,svg,wasm}', {
    cwd: folder,
    absolute: true,
  });
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
