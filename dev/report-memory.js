// Preloaded into the server: tells its parent, when asked, how much memory it uses.

// Sampled, because the system's own peak starts from that of the parent.
let peakBytes = 0;
setInterval(() => (peakBytes = Math.max(peakBytes, process.memoryUsage.rss())), 100).unref();

process.on('message', () => {
  globalThis.gc?.();
  const { heapUsed, external } = process.memoryUsage();
  process.send?.({ liveBytes: heapUsed + external, peakBytes });
});
process.channel?.unref();
