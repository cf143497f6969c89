import type { BrowserContextOptions, Page } from '@playwright/test';
import type { StoredSession } from './browser';

export type TabOptions = BrowserContextOptions & { storageState?: StoredSession };

const UNDOABLE = ['storageState', 'geolocation', 'permissions', 'viewport', 'reducedMotion'];
const HURRIED = { playbackRate: 100 };

/** Whether a browser can be given those options and lose them again. */
export const areUndoable = (options: TabOptions): boolean =>
  Object.keys(options).every((name) => UNDOABLE.includes(name));

const store = (tab: Page, { origins }: StoredSession) =>
  tab.evaluate(
    (items) => items.forEach(({ name, value }) => localStorage.setItem(name, value)),
    origins.flatMap((origin) => origin.localStorage),
  );

/** A sheet fades in even with reduced motion. Now that takes one frame, not twenty. */
async function hurryFades(tab: Page) {
  const devtools = await tab.context().newCDPSession(tab);
  await devtools.send('Animation.setPlaybackRate', HURRIED);
}

/** Applies undoable options to a tab from the pool. */
export async function applyOptions(tab: Page, options: TabOptions): Promise<void> {
  const { storageState, geolocation, permissions, viewport, reducedMotion } = options;
  await Promise.all([
    storageState && store(tab, storageState),
    geolocation && tab.context().setGeolocation(geolocation),
    permissions && tab.context().grantPermissions(permissions),
    viewport && tab.setViewportSize(viewport),
    reducedMotion ? tab.emulateMedia({ reducedMotion }) : hurryFades(tab),
  ]);
}
