import { open } from 'node:fs/promises';
import { basename, extname } from 'node:path';
import StreamZip from 'node-stream-zip';

export interface PostalFile {
  read: () => NodeJS.ReadableStream | Promise<NodeJS.ReadableStream>;
  /** Unpacked. Zero for a pipe. */
  bytes: number;
  /** Still in its .zip, so that no spreadsheet has changed it. */
  packed: boolean;
}

type Opened = PostalFile & { close: () => Promise<void> };

async function openText(path: string): Promise<Opened> {
  const file = await open(path);
  const { size } = await file.stat();
  return {
    read: () => file.createReadStream(),
    bytes: size,
    packed: false,
    close: () => file.close(),
  };
}

// macOS adds hidden files when it packs a folder.
const isTable = ({ isFile, name }: StreamZip.ZipEntry) =>
  isFile && !/^(readme\.txt$|\.)/i.test(basename(name));

async function openZip(path: string): Promise<Opened> {
  const zip = new StreamZip.async({ file: path });
  const entries = await zip.entries().catch((cause: unknown) => {
    throw new Error('It cannot be opened as a .zip. If its download broke off, repeat it', {
      cause,
    });
  });
  const [table, ...others] = Object.values(entries).filter(isTable);
  if (!table || others.length > 0) {
    await zip.close();
    const found = table ? others.length + 1 : 0;
    throw new Error(`A GeoNames .zip holds one file beside its readme.txt. Found ${found}.`);
  }
  return {
    read: () => zip.stream(table),
    bytes: table.size,
    packed: true,
    close: () => zip.close(),
  };
}

/** A GeoNames postal file, as downloaded or unpacked. */
export const openPostalFile = (path: string): Promise<Opened> =>
  extname(path).toLowerCase() === '.zip' ? openZip(path) : openText(path);
