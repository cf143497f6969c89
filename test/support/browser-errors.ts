import type { BrowserContext } from '@playwright/test';

/** Collects what the pages of a test log as an error or throw. */
export class BrowserErrors {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  watch(context: BrowserContext): void {
    context.on('weberror', (thrown) =>
      this.seen.push(thrown.error().stack ?? String(thrown.error())),
    );
    context.on('console', (message) => {
      if (message.type() === 'error') this.seen.push(`${message.text()} ${message.location().url}`);
    });
  }

  /** Chromium logs every refused or failed request, so a test that provokes one says so. */
  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  unexpected(): string[] {
    return this.seen.filter((text) => !this.allowed.some((pattern) => pattern.test(text)));
  }
}
