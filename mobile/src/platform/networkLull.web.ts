const LULL_MS = 500;
const LONGEST_WAIT_MS = 3000;

/** Resolves once the page has gone a moment with no download ending. */
export const networkLull = (): Promise<void> =>
  new Promise((resolve) => {
    let timer = setTimeout(end, LULL_MS);
    const downloads = new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(end, LULL_MS);
    });
    setTimeout(end, LONGEST_WAIT_MS);
    downloads.observe({ type: 'resource' });

    function end() {
      downloads.disconnect();
      resolve();
    }
  });
