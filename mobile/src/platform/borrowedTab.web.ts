const BORROWED = 'mendlane.borrowed';
const LEFT_AT = 'mendlane.left-at';
const CLOCK_SLACK_MS = 1000;

export const CAN_BORROW = true;

let borrowed = sessionStorage.getItem(BORROWED) !== null;

function resetStorage(asBorrowed: boolean) {
  sessionStorage.clear();
  if (asBorrowed) sessionStorage.setItem(BORROWED, 'true');
}

// "Reopen closed tab" brings a tab's storage back. Only a reload begins before the page has gone.
const leftAt = Number(sessionStorage.getItem(LEFT_AT) ?? Infinity);
sessionStorage.removeItem(LEFT_AT);
if (Date.now() - performance.now() > leftAt + CLOCK_SLACK_MS) resetStorage(borrowed);

let left = false;
addEventListener('pagehide', () => {
  if (!borrowed || left) return;
  left = true;
  sessionStorage.setItem(LEFT_AT, String(Date.now()));
});
// Back can bring the page itself back, still signed in.
addEventListener('pageshow', () => {
  if (left) location.reload();
});

export const isBorrowed = (): boolean => borrowed;

export const tabStorage = (): Storage | null => (borrowed ? sessionStorage : null);

export function setBorrowed(wanted: boolean): void {
  resetStorage(wanted);
  borrowed = wanted;
}

export function restartTab(asBorrowed: boolean): void {
  // Not before the page goes, since the person may yet choose to stay.
  const reset = () => resetStorage(asBorrowed);
  addEventListener('pagehide', reset);
  addEventListener('beforeinput', () => removeEventListener('pagehide', reset), {
    once: true,
    capture: true,
  });
  location.replace(asBorrowed ? '/app/sign-in' : '/app/');
}

export function guardUnsent(hasUnsent: () => boolean): () => void {
  function ask(event: BeforeUnloadEvent) {
    if (borrowed && hasUnsent()) event.preventDefault();
  }
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
