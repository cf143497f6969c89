/** The built page lists the files that a browser asks for later. See scripts/release/web-page.ts. */
export const laterFiles = (name: 'shared-code' | 'sqlite-files' | 'map-styles'): string[] =>
  document.querySelector<HTMLMetaElement>(`meta[name=${name}]`)?.content.split(' ') ?? [];

const addToPage = (tag: 'script' | 'link', source: object) =>
  new Promise((onload, onerror) => {
    document.body.append(Object.assign(document.createElement(tag), source, { onload, onerror }));
  });

const runScript = (src: string) => addToPage('script', { src });
const addStyles = (href: string) => addToPage('link', { rel: 'stylesheet', href });

export const loadMapStyles = (): Promise<unknown> =>
  Promise.all(laterFiles('map-styles').map(addStyles));

let sharedCode: Promise<unknown> | undefined;

export const loadSharedCode = (): Promise<unknown> =>
  (sharedCode ??= Promise.all(laterFiles('shared-code').map(runScript)).catch((cause: unknown) => {
    sharedCode = undefined;
    throw new Error('The shared code did not download.', { cause });
  }));
