import type { BrowserContext, ConsoleMessage, WebError } from '@playwright/test';

/** Collects what the pages of a test log as an error or throw. */
export class BrowserErrors {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  /** Watches until the result is called. */
  watch(context: BrowserContext): () => void {
    const onThrow = (thrown: WebError) =>
      this.seen.push(thrown.error().stack ?? String(thrown.error()));
    const onLog = (message: ConsoleMessage) => {
      if (message.type() === 'error') this.seen.push(`${message.text()} ${message.location().url}`);
    };
    context.on('weberror', onThrow).on('console', onLog);
    return () => context.off('weberror', onThrow).off('console', onLog);
  }

  /** Chromium logs every refused or failed request, so a test that provokes one says so. */
  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  unexpected(): string[] {
    return this.seen.filter((text) => !this.allowed.some((pattern) => pattern.test(text)));
  }
}
