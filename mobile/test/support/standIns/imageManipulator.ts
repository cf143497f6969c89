import UPNG from '@pdf-lib/upng';
import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** A picture is its JSON, or once it was saved as a PNG, one real pixel of its colour. */
async function read(file: File) {
  const text = await file.text();
  if (text.startsWith('{')) return JSON.parse(text);
  const png = UPNG.decode(new Uint8Array(await file.bytes()).buffer);
  return { width: 1, height: 1, rgba: [...new Uint8Array(UPNG.toRGBA8(png)[0])] };
}

const pngOf = (rgba = [0, 0, 0, 255]) =>
  new Uint8Array(UPNG.encode([Uint8Array.from(rgba).buffer], 1, 1, 0));

function manipulate(uri: string) {
  let size = {};
  const context = {
    release() {},
    resize(wanted: object) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const { width, height, rgba, savedBytes = 0 } = { ...(await read(new File(uri))), ...size };
      if (!width) throw new Error('Could not load the image');
      async function saveAsync({ format }: { format: string }) {
        const file = new File(Paths.cache, `${crypto.randomUUID()}.${format}`);
        const jpeg = JSON.stringify({ format, width, height, rgba }).padEnd(savedBytes);
        file.write(format === SaveFormat.PNG ? pngOf(rgba) : jpeg);
        return { uri: file.uri, width, height };
      }
      return { width, height, saveAsync, release() {} };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
