// File systems allow 255 bytes, and a character takes up to four.
const MOST_CHARACTERS = 60;

/** A name that any file system takes, whatever was typed into the device's name within it. */
export function safeFileName(fileName: string): string {
  const dot = fileName.lastIndexOf('.');
  const stem = fileName
    .slice(0, dot)
    .replace(/[\s/\\:*?"<>|#%^`[\]{}]+/g, ' ')
    .replace(/^[. ]+/, '');
  return Array.from(stem).slice(0, MOST_CHARACTERS).join('').trim() + fileName.slice(dot);
}
