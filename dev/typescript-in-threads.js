// Preloaded where the server runs from its source, so that its threads can read TypeScript too.
import { isMainThread } from 'node:worker_threads';

if (!isMainThread) (await import('tsx/esm/api')).register();
