// Loaded into a process that a test starts, so that the two tell the same time.
import { shiftDate } from './shifted-date.js';

shiftDate(Number(process.env.MENDLANE_CLOCK_SHIFT_MS));
