import type { PickedFile } from './fileTypes';

export const pickCsv = (): Promise<PickedFile | null> =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    const settle = () => resolve(input.files?.[0] ?? null);
    const accept = '.csv,.tsv,.txt,text/csv';
    Object.assign(input, { type: 'file', accept, onchange: settle, oncancel: settle }).click();
  });
