import { shiftDate } from '../../../dev/shifted-date';

// From jest.config.js.
declare const START_TIME: number;

const RealDate = Date;

export function restartClock() {
  globalThis.Date = RealDate;
  shiftDate(START_TIME - Date.now());
}

restartClock();
// The preset's is a mock function, which keeps each of React's million calls.
performance.now = RealDate.now;

// Animated keeps a fake immediate from one test to the next. Asked to clear it, Node loses count of
// its own and runs no more of them.
const clearRealImmediate = clearImmediate;
globalThis.clearImmediate = (immediate) => {
  if (immediate?.constructor.name === 'Immediate') clearRealImmediate(immediate);
};
