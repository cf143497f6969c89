/** The first visit's language loaded before the worker could see it. */
function keepLoadedLanguage(): void {
  for (const { name } of performance.getEntriesByType('resource')) {
    if (name.includes('/translation-')) fetch(name).catch(() => undefined);
  }
}

/** Has the browser keep the app's own files, so that it starts without a network. */
export function keepAppShell(): void {
  document.documentElement.toggleAttribute('data-loaded', true);
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.addEventListener('controllerchange', keepLoadedLanguage);
  // Refused in some private windows, where the app still runs online.
  navigator.serviceWorker.register('/app/service-worker.js').catch(() => undefined);
}

export const hasAppShell = (): boolean =>
  'serviceWorker' in navigator && navigator.serviceWorker.controller !== null;
