/** Has the browser keep the app's own files, so that it starts without a network. */
export function keepAppShell(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Refused in some private windows, where the app still runs online.
  navigator.serviceWorker.register('/app/service-worker.js').catch(() => undefined);
}
