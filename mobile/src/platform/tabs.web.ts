import { isBorrowed } from './borrowedTab';
import type { Tab } from './tabs';

const NAME = 'mendlane.database';
const DISPLACED = 'mendlane.displaced';
// A tab that the browser has suspended never answers.
const HANDOVER_MS = 3000;

// A borrowed tab carries on without the database.
const displaced = sessionStorage.getItem(DISPLACED) !== null && !isBorrowed();
sessionStorage.removeItem(DISPLACED);

/** SQLite's worker holds its files until the page unloads, so stepping aside takes a reload. */
function stepAside() {
  sessionStorage.setItem(DISPLACED, 'true');
  window.location.reload();
}

function claim(): Promise<void> {
  const claimedAt = Date.now();
  const channel = new BroadcastChannel(NAME);
  channel.onmessage = ({ data: rivalAt }: MessageEvent<number>) => {
    if (rivalAt >= claimedAt) stepAside();
  };
  channel.postMessage(claimedAt);

  return new Promise((resolve, reject) => {
    const holdUntilUnload = () => new Promise<never>(() => resolve());
    navigator.locks
      .request(NAME, { signal: AbortSignal.timeout(HANDOVER_MS) }, holdUntilUnload)
      .catch(reject);
  });
}

let claimed: Promise<void> | undefined;

export const tab: Tab = {
  displaced,
  claim: () => (claimed ??= claim()),
  reclaim: () => window.location.reload(),
};
