import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** A picture is its JSON. */
const read = async (file: File) => JSON.parse(await file.text());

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
        file.write(JSON.stringify({ format, width, height, rgba }).padEnd(savedBytes));
        return { uri: file.uri, width, height };
      }
      return { width, height, rgba, savedBytes, saveAsync, release() {} };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
