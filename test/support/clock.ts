import * as z from 'zod';
import { shiftDate } from '../../dev/shifted-date.js';

// A Tuesday, late in New York's morning.
const USUAL_TIME = '2027-02-09T11:05:00-05:00';

export function testTime(): Date {
  const time = process.env.MENDLANE_TEST_TIME ?? USUAL_TIME;
  if (!z.iso.datetime({ offset: true }).safeParse(time).success) {
    throw new Error(`MENDLANE_TEST_TIME is written like ${USUAL_TIME}, not "${time}".`);
  }
  return new Date(time);
}

let shiftMs = 0;

/** Sets the clock of this process, and so of the servers and pages that it starts from now on. */
export function setClock(time = testTime()): void {
  const step = time.getTime() - Date.now();
  shiftDate(step);
  shiftMs += step;
  process.env.MENDLANE_CLOCK_SHIFT_MS = String(shiftMs);
}
