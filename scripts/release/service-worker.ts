import { join } from 'node:path';

/** Keeps the web app's files, and no API answer, for a start without a network. */
export async function writeServiceWorker(folder: string): Promise<void> {
  // Loaded here, since it takes a second that an up-to-date build should not pay.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{css,html,ico,js,png,wasm,woff2}'],
    // A language is kept only once it has been used.
    globIgnores: ['**/translation-*.js'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    // The page itself comes from the server whenever it answers, so a new release shows at once.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: /\/translation-\w+\.js$/,
        handler: 'CacheFirst',
        options: { cacheName: 'translations', expiration: { maxEntries: 5 } },
      },
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: 'index.html' },
          plugins: [
            {
              requestWillFetch: ({ request }) =>
                Promise.resolve(new Request(request.url, { signal: AbortSignal.timeout(4000) })),
            },
          ],
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
