import type { BrowserContext } from '@playwright/test';
import { clockShiftMs } from '../../dev/clock-shift';
import { shiftDate } from '../../dev/shifted-date.js';

/** Puts a browser at the set time, and has it save what it would print. */
export async function prepareContext(context: BrowserContext): Promise<BrowserContext> {
  await context.addInitScript(shiftDate, clockShiftMs());
  // With no window, Chromium ends a page that asks for the print dialog.
  await context.addInitScript(() =>
    Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }),
  );
  return context;
}
