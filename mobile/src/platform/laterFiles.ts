/** The built page lists the files that a browser asks for later. See scripts/release/web-page.ts. */
export const laterFiles = (name: 'shared-code' | 'sqlite-files'): string[] =>
  document.querySelector<HTMLMetaElement>(`meta[name=${name}]`)?.content.split(' ') ?? [];

const runScript = (src: string) =>
  new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });

let sharedCode: Promise<unknown> | undefined;

export const loadSharedCode = (): Promise<unknown> =>
  (sharedCode ??= Promise.all(laterFiles('shared-code').map(runScript)).catch((cause: unknown) => {
    sharedCode = undefined;
    throw new Error('The shared code did not download.', { cause });
  }));
