import { expect, type Page } from '@playwright/test';

/** All that the site has stored on the computer, as text: local storage, cached names and files. */
export const onComputer = (page: Page) =>
  page.evaluate<string>(`(async () => {
    const found = [JSON.stringify({ ...localStorage })];
    for (const name of await caches.keys())
      found.push(...(await (await caches.open(name)).keys()).map(({ url }) => url));
    // A file that is written to meanwhile must be read again.
    const textOf = async (entry) =>
      (await entry.getFile()).text().catch((error) =>
        error.name === 'NotReadableError' ? textOf(entry) : Promise.reject(error));
    async function read(folder) {
      for await (const entry of folder.values())
        entry.kind === 'file' ? found.push(await textOf(entry)) : await read(entry);
    }
    await read(await navigator.storage.getDirectory());
    return found.join();
  })()`);

/** Nothing on screen tells when SQLite has saved something, and a reload would cut that short. */
export const expectStored = (page: Page, text: string) =>
  expect.poll(async () => (await onComputer(page)).includes(text), `${text} is stored`).toBe(true);
