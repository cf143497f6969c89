import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function manipulate(uri: string) {
  let size = {};
  const context = {
    release() {},
    resize(wanted: object) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const {
        width,
        height,
        savedBytes = 0,
      } = { ...JSON.parse(await new File(uri).text()), ...size };
      if (!width) throw new Error('Could not load the image');
      async function saveAsync({ format }: { format: string }) {
        const file = new File(Paths.cache, `${crypto.randomUUID()}.${format}`);
        file.write(JSON.stringify({ format, width, height }).padEnd(savedBytes));
        return { uri: file.uri, width, height };
      }
      return { width, height, saveAsync, release() {} };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
